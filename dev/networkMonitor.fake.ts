import type { NetworkType } from '../src/domain/types';
import type { NetworkMonitor } from '../src/services/NetworkMonitor';
import type { Unsubscribe } from '../src/services/types';
import { Emitter } from './support/Emitter';
import { FakeService } from './support/FakeService';

export class FakeNetworkMonitor extends FakeService<NetworkMonitor> implements NetworkMonitor {
  private readonly changes = new Emitter<NetworkType>();

  constructor(public networkType: NetworkType) {
    super();
  }

  /** Changes the connection and notifies subscribers. */
  setNetworkType(networkType: NetworkType): void {
    this.networkType = networkType;
    this.changes.emit(networkType);
  }

  async getNetworkType(): Promise<NetworkType> {
    await this.simulateCall('getNetworkType');
    return this.networkType;
  }

  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}
