import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestStore, NETWORK_FAILURE } from '../../../test';
import { AppProviders } from '../../AppProviders';
import { useDictation } from './useDictation';

const ROUTE = 'POST /dictations';

function renderDictation(...responses: unknown[]) {
  const { store, server, services } = createTestStore();
  server.respond(ROUTE, ...responses);
  const onText = jest.fn();
  const { result } = renderHook(() => useDictation(onText), {
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });

  async function dictate() {
    await act(() => result.current.start());
    await act(() => result.current.recording.stop());
    await waitFor(() => expect(result.current.isActive).toBe(false));
  }

  const listSentIds = () =>
    server.getRequests(ROUTE).map(({ body }) => (body as FormData).get('id'));
  return { result, onText, dictate, listSentIds };
}

test('repeats the ID of a dictation whose response was lost', async () => {
  const { result, onText, dictate, listSentIds } = renderDictation(NETWORK_FAILURE, { text: 'Hi' });
  await dictate();

  await act(async () => result.current.retry());

  await waitFor(() => expect(onText).toHaveBeenCalledWith('Hi'));
  const [firstId] = listSentIds();
  expect(listSentIds()).toEqual([expect.any(String), firstId]);
});

test('gives each recording its own ID', async () => {
  const { dictate, listSentIds } = renderDictation({ text: 'Hi' });

  await dictate();
  await dictate();

  expect(new Set(listSentIds()).size).toBe(2);
});
