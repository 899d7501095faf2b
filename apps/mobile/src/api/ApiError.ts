import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode } from './generated';

/** A code from the server, or one of the failures that only the app can observe. */
export type ApiErrorCode = ErrorCode | 'offline' | 'canceled' | 'unknown';

interface ErrorBody {
  code: ErrorCode;
  details?: Record<string, unknown> | null;
}

/** Statuses with which a proxy reports that it cannot reach the API. */
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null when there was no response. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {}
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('canceled');
  if (!isAxiosError<unknown>(error)) return new ApiError('unknown');
  if (!error.response) return new ApiError('offline');

  const { status, data } = error.response;
  if (isErrorBody(data)) return new ApiError(data.code, status, data.details ?? {});
  if (status === 413) return new ApiError('file_too_large', status);
  return new ApiError(GATEWAY_STATUSES.includes(status) ? 'offline' : 'unknown', status);
}

/** Also matches the serialized error with which a thunk's `unwrap()` rejects. */
export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return isErrorBody(error) && codes.includes(error.code);
}

/** True when the user canceled, or has already seen the Paywall or the consent sheet for `error`. */
export function isHandledError(error: unknown): boolean {
  return hasErrorCode(error, 'canceled', 'quota_exceeded', 'consent_required');
}
