import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the detail pane, the full-screen map and the viewer show. */
export interface SelectionState {
  workoutId: string | null;
  assetId: string | null;
}

const initialState: SelectionState = { workoutId: null, assetId: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    workoutSelected: (_state, action: PayloadAction<string>) => ({
      workoutId: action.payload,
      assetId: null,
    }),
    assetSelected(state, action: PayloadAction<string>) {
      state.assetId = action.payload;
    },
  },
  selectors: {
    selectOpenWorkoutId: state => state.workoutId,
    selectOpenAssetId: state => state.assetId,
  },
});

export const { workoutSelected, assetSelected } = selectionSlice.actions;
export const { selectOpenWorkoutId, selectOpenAssetId } = selectionSlice.selectors;
