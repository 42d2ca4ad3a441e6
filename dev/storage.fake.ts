import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { ServiceError } from '../src/services/ServiceError';
import { FakeService } from './support/FakeService';

/** The limit of SQLite on Android 11. */
const MAX_SQL_PARAMETER_COUNT = 999;

export class FakeStorage extends FakeService<KeyValueStorage> implements KeyValueStorage {
  /** Clearing it simulates a reinstall. */
  values: Map<string, string>;
  /** `setItem` rejects with `storageFull` for keys that match. */
  failingKeyPattern: RegExp | null = null;

  constructor(initialValues: Record<string, string>) {
    super();
    this.values = new Map(Object.entries(initialValues));
  }

  async getAllKeys(): Promise<string[]> {
    await this.simulateCall('getAllKeys');
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.simulateCall('getMany', [keys]);
    if (keys.length > MAX_SQL_PARAMETER_COUNT) {
      throw new ServiceError('unknown', `Too many SQL variables: ${keys.length}`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.simulateCall('setItem', [key, value]);
    if (this.failingKeyPattern?.test(key)) {
      throw new ServiceError('storageFull', `Key ${key} matches failingKeyPattern`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.simulateCall('removeItem', [key]);
    this.values.delete(key);
  }
}
