import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import {
  buildSyncPage,
  buildUser,
  createFakeApi,
  createFakeServices,
  getAnnouncements,
  NETWORK_FAILURE,
} from '../test';
import { App } from './App';
import { PLAN_IDS } from './native';
import { STORAGE_KEYS } from './state';

function createSignedInApi() {
  const server = createFakeApi();
  server.respond('PATCH /me', buildUser());
  server.respond('GET /sync', buildSyncPage());
  return server;
}

async function createSignedInServices() {
  const services = createFakeServices();
  await services.secureStorage.setItem(STORAGE_KEYS.token, 'token');
  return services;
}

test('asks for the language on first launch', async () => {
  createFakeApi();

  render(<App services={createFakeServices()} />);

  expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();
});

test('syncs when an unreachable server answers the probe', async () => {
  const server = createSignedInApi();
  server.respond('GET /sync', NETWORK_FAILURE, buildSyncPage());
  server.respond('GET /health', { status: 'ok' });

  render(<App services={await createSignedInServices()} />);

  expect(await screen.findByText('Nothing yet — start with a tool')).toBeOnTheScreen();
});

test('announces going offline once, however many screens are mounted', async () => {
  createSignedInApi();
  const services = await createSignedInServices();
  render(<App services={services} />);
  fireEvent.press(await screen.findByTestId('tab-Settings'));

  await act(async () => services.network.setConnected(false));

  expect(getAnnouncements()).toEqual(["You're offline"]);
});

test('revokes a signed-out token when the server answers again', async () => {
  const server = createFakeApi();
  server.respond('POST /auth/sign-out', NETWORK_FAILURE, '');
  server.respond('GET /health', { status: 'ok' });
  const services = createFakeServices();
  await services.secureStorage.setItem(STORAGE_KEYS.pendingRevocations, '["token"]');

  render(<App services={services} />);

  await waitFor(() => expect(server.getRequests('POST /auth/sign-out')).toHaveLength(2));
});

test('sends an unfinished transaction again at launch', async () => {
  const server = createSignedInApi();
  server.respond('POST /purchases', buildUser({ isPro: true }));
  const services = await createSignedInServices();
  const { transaction } = await services.billing.purchase(PLAN_IDS.year, 'user-1');

  render(<App services={services} />);

  await waitFor(() => expect(services.billing.finishTransaction).toHaveBeenCalledWith(transaction));
});
