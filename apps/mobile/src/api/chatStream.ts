import { createParser } from 'eventsource-parser';

import type { StreamingFetch } from '../native';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import type { ChatEvent, RegenerateAnswerRequest, SendMessageRequest } from './generated';
import { createStreamAdapter } from './streamAdapter';

/** A connection can die without an error, so after this silence the answer is resumed on a new one. */
const IDLE_TIMEOUT_MS = 25_000;

export interface ChatStreamRequest {
  method: 'GET' | 'POST';
  url: string;
  data?: SendMessageRequest | RegenerateAnswerRequest;
}

interface ChatStreamOptions {
  apiClient: ApiClient;
  fetch: StreamingFetch;
  /** Aborted by the caller to disconnect, and by the reader when it has finished. */
  controller: AbortController;
  onEvent: (event: ChatEvent) => void;
}

/** Resolves after the `end` event. Rejects with an `ApiError` if the stream closes before it. */
export async function readChatStream(
  request: ChatStreamRequest,
  { apiClient, fetch, controller, onEvent }: ChatStreamOptions
): Promise<void> {
  const body = await apiClient.request<ReadableStream<Uint8Array>>({
    ...request,
    responseType: 'stream',
    adapter: createStreamAdapter(fetch),
    signal: controller.signal,
  });
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const events: ChatEvent[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) });

  async function readChunk(): Promise<Uint8Array> {
    const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    const result = await reader.read().catch(() => null);
    clearTimeout(timer);
    if (!result?.value) throw new ApiError('offline');
    return result.value;
  }

  try {
    for (;;) {
      parser.feed(decoder.decode(await readChunk(), { stream: true }));
      for (const event of events.splice(0)) {
        onEvent(event);
        if (event.type === 'end') return;
      }
    }
  } finally {
    controller.abort();
  }
}
