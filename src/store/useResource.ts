import { useEffect, useState, useSyncExternalStore } from 'react';
import { getErrorCode, type ServiceErrorCode } from '../services/ServiceError';
import type { ResourceCache } from './ResourceCache';

/** While both fields are undefined, the value is loading. */
export interface ResourceState<Value> {
  value?: Value;
  errorCode?: ServiceErrorCode;
}

/** `idle` loads wait in the cache's queue and are dropped when the component moves to another key. */
export type LoadPriority = 'immediate' | 'idle';

/** Loads `key` and holds its value while mounted, also after the cache evicts it. */
export function useResource<Value extends {}>(
  cache: ResourceCache<Value>,
  key: string,
  priority: LoadPriority,
): ResourceState<Value> {
  const revision = useSyncExternalStore(cache.subscribe, cache.getRevision);
  const [result, setResult] = useState<ResourceState<Value> & { key: string; revision: number }>();
  const isUpToDate = result?.key === key && result.revision === revision;
  const hasUpToDateValue = isUpToDate && result.value !== undefined;

  // Stored while rendering: from the effect, it would render the caller's children a second time.
  const cachedValue = hasUpToDateValue ? undefined : cache.getCached(key);
  if (cachedValue !== undefined) {
    setResult({ value: cachedValue, key, revision });
  }

  useEffect(() => {
    if (hasUpToDateValue) {
      return;
    }
    const controller = new AbortController();
    const storeResult = (state: ResourceState<Value>): void => {
      if (!controller.signal.aborted) {
        setResult({ ...state, key, revision });
      }
    };
    const load = priority === 'idle' ? cache.loadWhenIdle(key, controller.signal) : cache.load(key);
    load.then(
      value => storeResult({ value }),
      error => storeResult({ errorCode: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [cache, key, priority, revision, hasUpToDateValue]);

  const isUsable = isUpToDate || (result?.key === key && result.value !== undefined);
  return isUsable ? result : { value: cachedValue };
}
