import { screen } from '@testing-library/react-native';

import { buildTranscript, createTestStore, pressByTestId, renderScreen } from '../../test';
import { restoreSession, saveSnapshot, STORAGE_KEYS } from '../state';
import { TranscriptScreen } from './TranscriptScreen';

async function renderTranscript(params = {}) {
  const testStore = createTestStore({ data: { transcripts: [buildTranscript()] } });
  testStore.server.respond('GET /transcripts/transcript-1/segments', {
    items: [{ startSec: 0, endSec: 4, text: 'We ship on Monday.' }],
  });
  const view = renderScreen(TranscriptScreen, {
    testStore,
    params: { transcriptId: 'transcript-1', ...params },
  });
  await screen.findByText('We ship on Monday.');
  return view;
}

test('Copy puts the timestamped text on the clipboard', async () => {
  const { services } = await renderTranscript();

  await pressByTestId('transcript-copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('[0:00] We ship on Monday.');
});

test('an opened transcript shows offline after a restart', async () => {
  const { store, services } = await renderTranscript();
  await services.secureStorage.setItem(STORAGE_KEYS.token, 'token');
  await store.dispatch(saveSnapshot());
  await screen.unmountAsync();
  const testStore = createTestStore({ isSignedIn: false, isOffline: true, services });
  await testStore.store.dispatch(restoreSession());

  renderScreen(TranscriptScreen, { testStore, params: { transcriptId: 'transcript-1' } });

  expect(screen.getByText('We ship on Monday.')).toBeOnTheScreen();
});

test('Ask about this returns to the chat that opened the transcript', async () => {
  const { getCurrentRoute } = await renderTranscript({ isOpenedFromChat: true });

  await pressByTestId('transcript-ask');

  expect(getCurrentRoute().name).toBe('Tabs');
});
