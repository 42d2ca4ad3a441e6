import { findNearestPlace, type Place } from '../../domain/gpx/places';
import type { Coordinate } from '../../domain/types';
import { api } from '../api';

const placesApi = api.injectEndpoints({
  endpoints: build => ({
    getNearestPlace: build.query<Place | null, Coordinate>({
      query: coordinate => async () => {
        // The gazetteer is over 1 MB, so it is evaluated on first use and not at launch.
        const { default: gazetteer } = await import('../../../assets/places.json');
        return findNearestPlace(gazetteer.countries, coordinate);
      },
    }),
  }),
});

export const { useGetNearestPlaceQuery } = placesApi;
