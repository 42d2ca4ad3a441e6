import { createAction } from '@reduxjs/toolkit';

/** An apply, undo or reconciliation changed the location of one of this workout's items. */
export const locationsChanged = createAction<{ workoutId: string }>('corrections/locationsChanged');
