import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import createLimit from 'p-limit';
import type { AppServices } from '../services/AppServices';
import { api } from './api';
import { registerBillingListeners } from './billing/launch';
import { registerCorrectionListeners } from './corrections/listeners';
import { registerCacheListeners } from './lifecycle';
import { rootReducer } from './rootReducer';
import { RouteCache } from './RouteCache';
import { createThumbnailCache } from './thumbnails';
import type { AppDispatch, RootState, StoreDependencies } from './types';
import { registerWorkoutListeners } from './workouts/listeners';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createDependencies(services: AppServices): StoreDependencies {
  return {
    services,
    routeCache: new RouteCache(services.healthSource),
    thumbnailCache: createThumbnailCache(services.mediaLibrary),
    storageQueue: createLimit(1),
    locationWriteQueue: createLimit(1),
  };
}

export function createStore(dependencies: StoreDependencies): AppStore {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });
  registerCacheListeners(startListening);
  registerWorkoutListeners(startListening);
  registerCorrectionListeners(startListening);
  registerBillingListeners(startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state on each action, which stalls a large library.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
  });
}
