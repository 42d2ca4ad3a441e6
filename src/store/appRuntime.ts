import type { AppServices } from '../services/AppServices';
import { createDependencies, createStore, type AppStore } from './createStore';
import type { StoreDependencies } from './types';

export interface AppRuntime {
  dependencies: StoreDependencies;
  store: AppStore;
}

const runtimesByServices = new WeakMap<AppServices, AppRuntime>();

/**
 * One store per `services`. Android mounts the app again when it recreates the activity, and a
 * second store would reconcile the journal while the first is still writing.
 */
export function getAppRuntime(services: AppServices): AppRuntime {
  let runtime = runtimesByServices.get(services);
  if (!runtime) {
    const dependencies = createDependencies(services);
    runtime = { dependencies, store: createStore(dependencies) };
    runtimesByServices.set(services, runtime);
  }
  return runtime;
}
