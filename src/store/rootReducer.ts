import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { deviceSlice } from './deviceSlice';
import { recordsSlice } from './persistence/recordsSlice';
import { selectionSlice } from './selectionSlice';
import { workoutsSlice } from './workouts/workoutsSlice';

/** A feature adds its slice by extending this interface and calling `slice.injectInto`. */
export interface FeatureSlices {}

export const rootReducer = combineSlices(
  api,
  deviceSlice,
  recordsSlice,
  selectionSlice,
  workoutsSlice,
).withLazyLoadedSlices<FeatureSlices>();
