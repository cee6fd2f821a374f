import axios, { type AxiosInstance } from 'axios';

export const requestTimeoutMs = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: requestTimeoutMs,
    // Gives timeouts the code ETIMEDOUT, which tells them from aborted requests.
    transitional: { clarifyTimeoutError: true },
  });
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
