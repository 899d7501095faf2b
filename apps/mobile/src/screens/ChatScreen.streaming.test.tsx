import { act, screen, waitFor } from '@testing-library/react-native';

import { getAnnouncements } from '../../test';
import {
  buildAnswer,
  buildDeltaEvent,
  buildEndEvent,
  buildStartEvent,
  openFakeChatStream,
} from '../../test/fakeChatStream';
import { createChatStore, QUESTION, renderChat } from '../../test/renderChat';
import * as menuTrigger from '../chat/useMenuTrigger';
import { readAloudToggled } from '../state';

const SPEECH_ROUTE = 'POST /messages/answer-1/speech';
const streamingAnswer = buildAnswer({ status: 'streaming', content: '' });
const finishedAnswer = buildAnswer({ revision: 2 });

async function renderStreamingChat(options) {
  const testStore = createChatStore({ answer: streamingAnswer, ...options });
  const stream = openFakeChatStream(testStore.services);
  const result = await renderChat(testStore);
  const write = (...events) => act(() => stream.write(...events));
  await write(buildStartEvent(streamingAnswer, QUESTION));
  return { ...result, write };
}

describe('a streaming answer', () => {
  test('is the only message that renders on an update', async () => {
    const { write } = await renderStreamingChat();
    // Every message calls this hook once per render.
    const messageRender = jest.spyOn(menuTrigger, 'useMenuTrigger');

    await write(buildDeltaEvent('Blue'));

    expect(messageRender).toHaveBeenCalledTimes(1);
    await write(buildEndEvent(finishedAnswer));
  });

  test('is announced once, when it has finished', async () => {
    const { write } = await renderStreamingChat();

    await write(buildDeltaEvent('Blue'), buildDeltaEvent(' light'), buildEndEvent(finishedAnswer));

    expect(getAnnouncements()).toEqual([finishedAnswer.content]);
  });

  test('that fails has its error announced once', async () => {
    const { write } = await renderStreamingChat();

    await write(buildEndEvent({ ...finishedAnswer, status: 'failed', error: 'content_refused' }));

    expect(getAnnouncements()).toEqual(["This request can't be generated"]);
  });

  test('is read aloud segment by segment when the chat has that switched on', async () => {
    const { store, server, services, write } = await renderStreamingChat();
    server.respond(SPEECH_ROUTE, ({ body }) => ({
      url: `segment-${body.segmentIndex}`,
      segmentCount: 2,
    }));
    act(() => store.dispatch(readAloudToggled('conversation-1')));

    await write(buildEndEvent(finishedAnswer));
    await waitFor(() => expect(services.audioPlayer.play).toHaveBeenCalled());
    await act(async () => services.audioPlayer.play.mock.lastCall[1].onEnd());

    expect(services.audioPlayer.play.mock.calls.map(([url]) => url)).toEqual([
      'segment-0',
      'segment-1',
    ]);
  });

  test('shows the progress of a summary, then the sampling notice', async () => {
    const { write } = await renderStreamingChat();

    await write({ type: 'progress', completedCount: 2, totalCount: 8 });
    expect(screen.getByText('Reading section 3 of 8')).toBeOnTheScreen();

    await write(buildEndEvent({ ...finishedAnswer, isSampled: true }));
    expect(screen.getByTestId('sampling-notice')).toBeOnTheScreen();
  });
});
