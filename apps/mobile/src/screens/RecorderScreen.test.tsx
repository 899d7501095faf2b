import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, renderScreen } from '../../test';
import { changeAppState } from '../../test/renderDeviceHook';
import { RecorderScreen } from './RecorderScreen';

async function renderRecorder(microphoneAnswer: 'granted' | 'blocked') {
  const services = createFakeServices();
  services.permissions.request.mockResolvedValue(microphoneAnswer);
  services.screenRecorder.requestConsent.mockResolvedValue(false);
  renderScreen(RecorderScreen, { services });
  await act(async () => {});
  return services;
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('does not ask for the microphone when its toggle is off', async () => {
  const { permissions, screenRecorder } = await renderRecorder('granted');
  fireEvent.press(screen.getByRole('switch', { name: 'Microphone' }));

  await pressButton('Start');

  expect(permissions.request).not.toHaveBeenCalled();
  expect(screenRecorder.requestConsent.mock.lastCall?.[0].isMicrophoneEnabled).toBe(false);
});

it('explains a refused microphone and links to the settings', async () => {
  const { permissions, screenRecorder } = await renderRecorder('blocked');

  await pressButton('Start');
  await pressButton('Open settings');

  expect(screenRecorder.requestConsent).not.toHaveBeenCalled();
  expect(permissions.openSettings).toHaveBeenCalled();
});

it('records without sound on the next Start after a refusal', async () => {
  const { screenRecorder } = await renderRecorder('blocked');

  await pressButton('Start');
  await pressButton('Start');

  expect(screenRecorder.requestConsent.mock.lastCall?.[0].isMicrophoneEnabled).toBe(false);
});

it('turns the microphone back on when the user returns from the settings', async () => {
  const { permissions } = await renderRecorder('blocked');
  await pressButton('Start');
  permissions.check.mockResolvedValue('granted');

  await changeAppState('active');

  expect(screen.getByRole('switch', { name: 'Microphone' })).toBeChecked();
});
