export interface StreamingRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export type StreamingResponse = Pick<Response, 'status' | 'headers' | 'body' | 'text'>;

/** A `fetch` whose response body is a stream, which React Native's own `fetch` lacks. */
export type StreamingFetch = (url: string, request: StreamingRequest) => Promise<StreamingResponse>;
