import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppServices } from '../services/AppServices';
import { getErrorCode, type ServiceErrorCode } from '../services/ServiceError';

export interface QueryError {
  code: ServiceErrorCode;
}

type ServiceCall = (services: AppServices) => Promise<unknown>;

const callService: BaseQueryFn<ServiceCall, unknown, QueryError> = async (call, { extra }) => {
  try {
    return { data: await call((extra as { services: AppServices }).services) };
  } catch (error) {
    return { error: { code: getErrorCode(error) } };
  }
};

/** An endpoint's `query` returns the service call to make. Features use `injectEndpoints`. */
export const api = createApi({
  baseQuery: callService,
  tagTypes: ['Health', 'Media'],
  keepUnusedDataFor: 20,
  endpoints: () => ({}),
});
