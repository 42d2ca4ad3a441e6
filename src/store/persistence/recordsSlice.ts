import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RecordsState {
  /** By format name, then record ID. A format is absent until it has loaded. */
  byFormat: Record<string, Record<string, unknown> | undefined>;
  /** Formats with an unreadable value that the user has not been told about. */
  damagedFormatNames: string[];
}

const initialState: RecordsState = { byFormat: {}, damagedFormatNames: [] };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(
      state,
      action: PayloadAction<{ name: string; records: Record<string, unknown> }>,
    ) {
      state.byFormat[action.payload.name] = action.payload.records;
    },
    damagedRecordFound(state, action: PayloadAction<string>) {
      state.damagedFormatNames.push(action.payload);
    },
    damagedRecordsAcknowledged(state) {
      state.damagedFormatNames = [];
    },
  },
  selectors: {
    selectHasDamagedRecords: state => state.damagedFormatNames.length > 0,
  },
});

export const { recordsChanged, damagedRecordFound, damagedRecordsAcknowledged } =
  recordsSlice.actions;
export const { selectHasDamagedRecords } = recordsSlice.selectors;
