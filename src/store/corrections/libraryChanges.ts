import { mediaLibraryChanged } from '../events';
import type { AppThunk } from '../types';
import { libraryChangeDeferred, selectIsWriting } from './correctionsSlice';

/**
 * Each chunk of a write changes the library, and each change makes the screens read their items
 * again. Changes during a write are therefore reported once, when it ends.
 */
export function reportLibraryChange(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(selectIsWriting(getState()) ? libraryChangeDeferred() : mediaLibraryChanged());
  };
}
