import type { AxiosInstance } from 'axios';

import { convertToApiError, isRefusal } from './errors';
import { buildAuthHeaders } from './httpClient';

/**
 * Revokes the token of a session that has already ended; the generated endpoints send only the
 * current one. Resolves to false if the request should be repeated.
 */
export async function revokeToken(httpClient: AxiosInstance, token: string): Promise<boolean> {
  try {
    await httpClient.post('/auth/logout', undefined, { headers: buildAuthHeaders(token) });
    return true;
  } catch (cause) {
    return isRefusal(convertToApiError(cause));
  }
}
