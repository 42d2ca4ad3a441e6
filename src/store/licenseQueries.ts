import { api } from './api';

export interface LicenseNotice {
  name: string;
  /** An SPDX identifier, or a short description. */
  license: string;
  text: string;
}

const licenseApi = api.injectEndpoints({
  endpoints: build => ({
    getLibraryNotices: build.query<LicenseNotice[], void>({
      query: () => async () => (await import('../../assets/licenses.json')).default,
    }),
    getMapNotices: build.query<LicenseNotice[], void>({
      query:
        () =>
        async ({ mapTileSource }) => {
          const text = await mapTileSource.getLegalNotices();
          return text ? [{ name: 'Google Maps SDK', license: 'Legal notices', text }] : [];
        },
    }),
  }),
});

export const { useGetLibraryNoticesQuery, useGetMapNoticesQuery } = licenseApi;
