export { ApiError, type ApiErrorCode, hasErrorCode, isHandledError, toApiError } from './ApiError';
export { type ApiClient, createApiClient } from './client';
export * from './generated';
export * from './limits';
