import { isAxiosError } from 'axios';

import type { ErrorResponse } from './generated';

/** A failed request. `message` is text for the user, and `status` is null without a reply. */
export interface ApiError extends ErrorResponse {
  status: number | null;
}

const timeoutError: ApiError = {
  status: null,
  code: 'timeout',
  message: 'Upcourt is taking too long to answer. Please try again.',
};

export const unreachableError: ApiError = {
  status: null,
  code: 'unreachable',
  message: 'We can’t reach Upcourt. Check your connection and try again.',
};

const unexpectedErrorMessage = 'Something went wrong. Please try again.';

function isErrorResponse(value: unknown): value is ErrorResponse {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function isApiError(value: unknown): value is ApiError {
  return isErrorResponse(value) && 'status' in value;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  if (!error.response) return error.code === 'ETIMEDOUT' ? timeoutError : unreachableError;
  const { status, data } = error.response;
  // A proxy in front of the server replies with a body of its own.
  if (!isErrorResponse(data)) {
    return { status, code: 'unexpected', message: unexpectedErrorMessage };
  }
  return { ...data, status };
}

/** Whether the server refused the request, so that repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return isApiError(error) && error.status !== null && error.status >= 400 && error.status < 500;
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : unexpectedErrorMessage;
}
