import { LRUCache } from 'lru-cache';
import createLimit, { type Limit } from 'p-limit';

export interface ResourceCacheOptions<Value extends {}> {
  loadValue: (key: string) => Promise<Value>;
  /** The bound on the sum of `getSize` over all entries. */
  maxSize: number;
  getSize: (value: Value) => number;
  /** The number of `loadWhenIdle` calls that run at once. */
  concurrency: number;
}

/** A bounded cache for values that are too large or too numerous for the Redux state. */
export class ResourceCache<Value extends {}> {
  protected readonly values: LRUCache<string, Value>;
  private readonly loadValue: (key: string) => Promise<Value>;
  private readonly queue: Limit;
  private readonly listeners = new Set<() => void>();
  private pendingLoads = new Map<string, Promise<Value>>();
  private revision = 0;

  constructor({ loadValue, maxSize, getSize, concurrency }: ResourceCacheOptions<Value>) {
    this.values = new LRUCache({ maxSize, sizeCalculation: getSize });
    this.loadValue = loadValue;
    this.queue = createLimit(concurrency);
  }

  getCached(key: string): Value | undefined {
    return this.values.get(key);
  }

  /** Concurrent calls for one key share a load. A failure is not cached. */
  load(key: string): Promise<Value> {
    const cachedValue = this.getCached(key);
    if (cachedValue !== undefined) {
      return Promise.resolve(cachedValue);
    }
    return this.pendingLoads.get(key) ?? this.startLoad(key);
  }

  /** For list rows. Resolves with undefined, without loading, if `signal` aborts while queued. */
  loadWhenIdle(key: string, signal: AbortSignal): Promise<Value | undefined> {
    return this.queue(() => (signal.aborted ? undefined : this.load(key)));
  }

  /** Drops the entries for which `isStale` holds, and makes subscribers load again. */
  invalidate(isStale: (value: Value) => boolean = () => true): void {
    for (const [key, value] of Array.from(this.values.entries())) {
      if (isStale(value)) {
        this.values.delete(key);
      }
    }
    this.pendingLoads = new Map();
    this.revision += 1;
    this.listeners.forEach(listener => listener());
  }

  readonly getRevision = (): number => this.revision;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private startLoad(key: string): Promise<Value> {
    const { pendingLoads, revision } = this;
    const pendingLoad = this.loadValue(key)
      .then(value => {
        if (revision === this.revision) {
          this.values.set(key, value);
        }
        return value;
      })
      .finally(() => pendingLoads.delete(key));
    pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }
}
