import type { OriginalInfo } from '../../services/MediaLibrary';
import { api } from '../api';

export const originalApi = api.injectEndpoints({
  endpoints: build => ({
    getOriginalInfo: build.query<OriginalInfo, string>({
      query: assetId => services => services.mediaLibrary.getOriginalInfo(assetId),
      providesTags: ['Media'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetOriginalInfoQuery } = originalApi;
