export { ApiError, type ApiErrorCode, hasErrorCode, isHandledError, toApiError } from './ApiError';
export { type ApiClient, type ApiClientDelegate, createApiClient } from './client';
export * from './generated';
export * from './limits';
