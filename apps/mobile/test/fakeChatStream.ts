import type { ChatEvent, Message } from '../src/api';
import { buildConversation, buildMessage } from './factories';
import type { FakeServices } from './fakeServices';

/** Makes the next streaming request succeed, with a body that the test writes to. */
export function openFakeChatStream({ fetch }: FakeServices) {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({ start: value => void (controller = value) });
  fetch.mockImplementationOnce(async (_url, { signal }) => {
    signal?.addEventListener('abort', () => controller.error(new Error('The request was aborted')));
    return new Response(body);
  });

  /** Resolves when the app has read `bytes`. */
  async function writeBytes(bytes: Uint8Array): Promise<void> {
    controller.enqueue(bytes);
    await new Promise(resolve => setImmediate(resolve));
  }

  return {
    writeBytes,
    write: (...events: ChatEvent[]) => writeBytes(encodeEvents(...events)),
    close: () => controller.close(),
  };
}

export function encodeEvents(...events: ChatEvent[]): Uint8Array {
  const frames = events.map(event => `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`);
  return new TextEncoder().encode(frames.join(''));
}

export function buildAnswer(overrides: Partial<Message> = {}): Message {
  return buildMessage({
    id: 'answer-1',
    role: 'assistant',
    position: 2,
    content: 'Blue light scatters.',
    ...overrides,
  });
}

export function buildStartEvent(answer: Message, question: Message | null = null): ChatEvent {
  const { id: messageId, position, replacesId, conversationId } = answer;
  const conversation = buildConversation({ id: conversationId });
  return { type: 'start', messageId, position, replacesId, question, conversation };
}

export function buildDeltaEvent(text: string): ChatEvent {
  return { type: 'delta', text };
}

export function buildEndEvent(message: Message): ChatEvent {
  return { type: 'end', message, conversation: buildConversation({ id: message.conversationId }) };
}

/** Builds a page from `messages`, given oldest first. */
export function buildMessagePage(messages: Message[], nextCursor: string | null = null) {
  return { items: [...messages].reverse(), nextCursor, previousCursor: null };
}
