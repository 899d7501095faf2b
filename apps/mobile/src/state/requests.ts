import { ApiError } from '../api';
import type { DeviceFile } from '../native';
import { selectToken } from './sessionSlice';
import type { AppThunk } from './thunk';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/** Runs a query or a mutation once, and keeps no subscription to its result. */
const SINGLE_CALL_OPTIONS = { forceRefetch: true, subscribe: false, track: false };

interface Endpoint<Argument, Result> {
  initiate(
    argument: Argument,
    options: typeof SINGLE_CALL_OPTIONS
  ): AppThunk<{ unwrap(): Promise<Result> }>;
}

/** Calls a generated endpoint. Resolves to the response body, or rejects with an `ApiError`. */
export function callApi<Argument, Result>(
  endpoint: Endpoint<Argument, Result>,
  argument: NoInfer<Argument>
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const request = dispatch(endpoint.initiate(argument, SINGLE_CALL_OPTIONS)).unwrap();
    await Promise.allSettled([request]);
    // Neither a result nor an error may reach the state of a later session.
    if (selectToken(getState()) !== token) throw new ApiError('canceled');
    return request;
  };
}

interface UploadRequest {
  url: string;
  file: DeviceFile;
  /** The other form fields, the client-generated `id` among them. */
  fields: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Posts a multipart form. Resolves to the response body, or rejects with an `ApiError`. */
export function uploadFile<Result>(request: UploadRequest): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { apiClient, services }) => {
    const formData = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => formData.append(name, value));
    await services.files.appendToFormData(formData, 'file', request.file);
    return apiClient.request<Result>({
      url: request.url,
      method: 'POST',
      data: formData,
      // Without this header axios declares a URL-encoded body on React Native.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal: request.signal,
      onUploadProgress: ({ progress }) => request.onProgress?.(progress ?? 0),
    });
  };
}
