import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type ApiError, toApiError } from './ApiError';
import type { ApiClient } from './client';

interface EndpointRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, ApiError> = async (
  { body, ...config },
  { extra, signal }
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.request({ ...config, data: body, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** The API without endpoints; `generated.ts` injects them. */
export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  // Entity slices are the cache, so a result is kept only while a component displays it.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
