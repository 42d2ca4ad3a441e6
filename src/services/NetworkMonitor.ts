import type { NetworkType } from '../domain/types';
import type { Unsubscribe } from './types';

/** A metered connection of any kind is reported as `cellular`. */
export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}
