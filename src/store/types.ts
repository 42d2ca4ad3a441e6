import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Limit } from 'p-limit';
import type { AppServices } from '../services/AppServices';
import type { ResourceCache } from './ResourceCache';
import type { rootReducer } from './rootReducer';
import type { RouteCache } from './RouteCache';

/** What thunks and listeners use besides the state. One instance per store. */
export interface StoreDependencies {
  services: AppServices;
  routeCache: RouteCache;
  thumbnailCache: ResourceCache<string>;
  /** Runs storage operations one at a time. */
  storageQueue: Limit;
  /** Runs location writes, undos and their reconciliation one at a time. */
  locationWriteQueue: Limit;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
