import type { WriteResult } from '../../services/MediaLibrary';
import { api } from '../api';
import { mediaLibraryChanged } from '../events';
import type { AppThunk } from '../types';

export const { useGetInterruptedWritesQuery } = api.injectEndpoints({
  endpoints: build => ({
    getInterruptedWrites: build.query<string[], void>({
      query: () => services => services.mediaLibrary.listInterruptedWrites(),
      providesTags: ['Media'],
    }),
  }),
});

/** Restores the files that `getInterruptedWrites` lists from their backups. */
export function recoverFiles(): AppThunk<Promise<WriteResult>> {
  return async (dispatch, _getState, { services, locationWriteQueue }) => {
    const result = await locationWriteQueue(() => services.mediaLibrary.recoverInterruptedWrites());
    dispatch(mediaLibraryChanged());
    return result;
  };
}
