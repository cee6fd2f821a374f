import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { type ApiError, convertToApiError } from './errors';
import { buildAuthHeaders } from './httpClient';
import type { SocketClient } from './SocketClient';

/** What the store passes to every request, as the thunk middleware's extra argument. */
export interface RequestDependencies {
  httpClient: AxiosInstance;
  socketClient: SocketClient;
  getToken: () => string | null;
  onTokenRejected: () => void;
}

interface RequestOptions {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

const sendRequest: BaseQueryFn<RequestOptions, unknown, ApiError> = async (
  { body, ...options },
  { extra, signal },
) => {
  const { httpClient, getToken, onTokenRejected } = extra as RequestDependencies;
  const token = getToken();
  const headers = buildAuthHeaders(token);
  try {
    const response = await httpClient.request({ ...options, data: body, headers, signal });
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    // A late reply to an earlier session must not end the current one.
    if (error.status === 401 && token !== null && token === getToken()) onTokenRejected();
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  // Entries serve as the offline cache. store/cachePersistence.ts bounds what is stored.
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});
