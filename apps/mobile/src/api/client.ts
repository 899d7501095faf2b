import axios, { type AxiosRequestConfig, type GenericAbortSignal } from 'axios';

import { ApiError, toApiError } from './ApiError';
import { retryWhileBusy } from './retry';

const REQUEST_TIMEOUT_MS = 30_000;

/** Connects the client to the app's state, which this layer does not import. */
interface ApiClientDelegate {
  getToken(): string | null;
  isConnected(): boolean;
  /** Resolves to true when the user has accepted, and the request can be repeated. */
  requestConsent(): Promise<boolean>;
  onSuccess(): void;
  onError(error: ApiError): void;
}

export interface ApiClient {
  /**
   * Resolves to the response body, and rejects only with an `ApiError`. `token` defaults to the
   * token of the session.
   */
  request<Body>(config: AxiosRequestConfig, token?: string): Promise<Body>;
  /** Aborts every open request and response stream. */
  abortAll(): void;
}

function forwardAbort(signal: GenericAbortSignal | undefined, controller: AbortController): void {
  if (signal?.aborted) controller.abort();
  signal?.addEventListener?.('abort', () => controller.abort());
}

export function createApiClient(baseUrl: string, delegate: ApiClientDelegate): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  const openControllers = new Set<AbortController>();

  async function send<Body>(
    config: AxiosRequestConfig,
    token = delegate.getToken()
  ): Promise<Body> {
    if (!delegate.isConnected()) throw new ApiError('offline');
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const controller = new AbortController();
    forwardAbort(config.signal, controller);
    openControllers.add(controller);
    try {
      const response = await retryWhileBusy(() =>
        http.request<Body>({ ...config, headers, signal: controller.signal })
      );
      delegate.onSuccess();
      // A stream is still being read after this returns, and must stay abortable.
      if (config.responseType !== 'stream') openControllers.delete(controller);
      return response.data;
    } catch (error) {
      openControllers.delete(controller);
      const apiError = controller.signal.aborted ? new ApiError('canceled') : toApiError(error);
      // A 401 for another token must not end the session.
      if (apiError.code !== 'unauthorized' || token === delegate.getToken())
        delegate.onError(apiError);
      throw apiError;
    }
  }

  return {
    async request<Body>(config: AxiosRequestConfig, token?: string) {
      try {
        return await send<Body>(config, token);
      } catch (error) {
        const isConsentRequired = toApiError(error).code === 'consent_required';
        if (isConsentRequired && (await delegate.requestConsent()))
          return send<Body>(config, token);
        throw error;
      }
    },
    abortAll() {
      openControllers.forEach(controller => controller.abort());
      openControllers.clear();
    },
  };
}
