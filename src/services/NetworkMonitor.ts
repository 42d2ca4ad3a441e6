import type { NetworkType } from '../domain/types';
import type { Unsubscribe } from './types';

/** A metered connection of any kind is reported as `cellular`. */
export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  /** Calls `listener` when the type changes, and never for the type at the time of this call. */
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}
