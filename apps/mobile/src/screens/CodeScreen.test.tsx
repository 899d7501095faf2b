import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildUser,
  getAnnouncements,
  NETWORK_FAILURE,
  renderScreen,
} from '../../test';
import { selectIsSignedIn } from '../state';
import { CodeScreen } from './CodeScreen';

function renderCodeScreen() {
  return renderScreen(CodeScreen, { isSignedIn: false, params: { email: 'ada@example.com' } });
}

afterEach(() => jest.useRealTimers());

test('shows an inline error for a wrong code', async () => {
  const { server } = renderCodeScreen();
  server.respond('POST /auth/verify', buildErrorResponse(401, 'invalid_code'));

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
});

test('announces the error for a wrong code', async () => {
  const { server } = renderCodeScreen();
  server.respond('POST /auth/verify', buildErrorResponse(401, 'invalid_code'));

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

  await waitFor(() => expect(getAnnouncements()).toEqual(['That code is wrong or has expired']));
});

test('retries the same code after the server was unreachable', async () => {
  const { server, store } = renderCodeScreen();
  server.respond('POST /auth/verify', NETWORK_FAILURE, { token: 'token', user: buildUser() });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true));
});

test('offers a new code after the countdown', () => {
  jest.useFakeTimers();
  renderCodeScreen();
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
