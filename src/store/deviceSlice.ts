import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkType } from '../domain/types';
import type { LocalePreferences } from '../services/DeviceLocale';
import type { HealthStatus } from '../services/HealthSource';
import type { MediaStatus } from '../services/MediaLibrary';

export interface DeviceState {
  health: HealthStatus;
  media: MediaStatus;
  locale: LocalePreferences;
  networkType: NetworkType;
}

/** Each value stands until it is first read, and is the one that assumes least. */
const initialState: DeviceState = {
  health: { access: 'requested', isHistoryLimited: false },
  media: { access: 'notRequested', canReadLocations: false },
  locale: { firstWeekday: 1, unitSystem: 'metric', uses24HourClock: true },
  networkType: 'cellular',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateRead: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectHealthStatus: state => state.health,
    selectMediaStatus: state => state.media,
    selectCanReadMedia: state => state.media.access === 'full' || state.media.access === 'limited',
    selectLocale: state => state.locale,
    selectNetworkType: state => state.networkType,
  },
});

export const { deviceStateRead } = deviceSlice.actions;
export const {
  selectHealthStatus,
  selectMediaStatus,
  selectCanReadMedia,
  selectLocale,
  selectNetworkType,
} = deviceSlice.selectors;
