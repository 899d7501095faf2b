import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

interface FakeRequest {
  /** The method and the path, such as `POST /jobs`. */
  route: string;
  body: unknown;
  params: unknown;
  headers: Record<string, unknown>;
}

class FakeFailure {
  constructor(
    readonly status: number | null,
    readonly data?: unknown,
    readonly headers = {}
  ) {}
}

/** A response for `respond` in the server's error shape. */
export function buildErrorResponse(status: number, code: string, details = {}, headers = {}) {
  return new FakeFailure(status, { code, message: code, details }, headers);
}

/** A response for `respond` that fails as an unreachable server does. */
export const NETWORK_FAILURE = new FakeFailure(null);

/** Becomes the adapter of every axios instance created later. An unregistered route gives 404. */
export function createFakeApi() {
  const requests: FakeRequest[] = [];
  const responsesByRoute = new Map<string, unknown[]>();

  async function resolveResponse(request: FakeRequest) {
    const responses = responsesByRoute.get(request.route) ?? [buildErrorResponse(404, 'not_found')];
    const response = responses.length > 1 ? responses.shift() : responses[0];
    return typeof response === 'function' ? response(request) : response;
  }

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const result = await resolveResponse(request);
    if (!(result instanceof FakeFailure)) {
      return { status: 200, statusText: 'OK', data: result, headers: {}, config };
    }
    const response = result.status === null ? undefined : ({ ...result, config } as AxiosResponse);
    throw new AxiosError(`${request.route} failed`, undefined, config, null, response);
  };

  return {
    /** Answers with each body, failure or function of the request in turn; the last one repeats. */
    respond: (route: string, ...responses: unknown[]) =>
      void responsesByRoute.set(route, responses),
    getRequests: (route: string) => requests.filter(request => request.route === route),
  };
}
