import { AxiosError, AxiosHeaders, type AxiosAdapter } from 'axios';

import type { StreamingFetch } from '../native';

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy answers with HTML; the status then identifies the error.
    return body;
  }
}

/** Returns an adapter whose `data` is the body stream. axios's own cannot stream on a phone. */
export function createStreamAdapter(fetch: StreamingFetch): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    config.signal?.addEventListener?.('abort', () => controller.abort());
    // The timeout covers the response headers only, because an answer may stream for minutes.
    const timer = setTimeout(() => controller.abort(), config.timeout);
    const response = await fetch(`${config.baseURL}${config.url}`, {
      method: config.method?.toUpperCase() ?? 'GET',
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: controller.signal,
    })
      .catch((error: unknown) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      })
      .finally(() => clearTimeout(timer));

    const { status } = response;
    const headers = new AxiosHeaders({ 'retry-after': response.headers.get('retry-after') });
    const responseFields = { status, statusText: '', headers, config };
    if (status === 200) return { ...responseFields, data: response.body };

    const data = parseErrorBody(await response.text());
    const message = `Stream request to ${config.url} failed with status ${status}`;
    throw new AxiosError(message, undefined, config, null, { ...responseFields, data });
  };
}
