import type { Album } from '../../services/MediaLibrary';
import { api } from '../api';
import type { AppThunk } from '../types';

const albumsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlbums: build.query<Album[], void>({
      query: () => services => services.mediaLibrary.listAlbums(),
      providesTags: ['Media'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListAlbumsQuery } = albumsApi;

export function createAlbum(title: string): AppThunk<Promise<Album>> {
  return async (dispatch, _getState, { services }) => {
    const album = await services.mediaLibrary.createAlbum(title);
    dispatch(api.util.invalidateTags(['Media']));
    return album;
  };
}
