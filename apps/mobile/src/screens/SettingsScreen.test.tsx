import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, NETWORK_FAILURE, renderScreen } from '../../test';
import { selectIsSignedIn } from '../state';
import { SettingsScreen } from './SettingsScreen';

test('warns before deletion that a subscription keeps renewing', () => {
  const subscription = { store: 'apple', expiresAt: '2030-01-01T00:00:00Z', willRenew: true };
  renderScreen(SettingsScreen, { data: { user: buildUser({ isPro: true, subscription }) } });

  fireEvent.press(screen.getByText('Delete my data and account'));

  expect(screen.getByText(/subscription will keep renewing/)).toBeOnTheScreen();
});

test('keeps the account on the device when the deletion request fails', async () => {
  const { server, store } = renderScreen(SettingsScreen);
  server.respond('DELETE /me', NETWORK_FAILURE);
  fireEvent.press(screen.getByText('Delete my data and account'));
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('signs out while offline', async () => {
  const { store } = renderScreen(SettingsScreen, { isOffline: true });
  fireEvent.press(screen.getByText('Sign out'));

  fireEvent.press(screen.getByTestId('dialog-confirm'));

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});
