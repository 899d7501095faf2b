import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { registerMicrophoneService, startMicrophoneService } from './microphoneService';

jest.mock('@notifee/react-native', () => ({
  AndroidForegroundServiceType: {},
  AndroidImportance: {},
  EventType: { ACTION_PRESS: 2 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));
jest.mock('./permissions', () => ({ permissions: { request: async () => 'blocked' } }));

const NOTIFICATION = { title: 'Recording', stopLabel: 'Stop' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('forwards Stop from the notification while the app is in the background', async () => {
  const onStopRequest = jest.fn();
  registerMicrophoneService();
  const stopService = await startMicrophoneService(NOTIFICATION, onStopRequest);

  const [handleEvent] = (notifee.onBackgroundEvent as jest.Mock).mock.lastCall;
  await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'stop' } } });
  stopService();

  expect(onStopRequest).toHaveBeenCalledTimes(1);
});

it('keeps the service until its last recording ends', async () => {
  const stopFirst = await startMicrophoneService(NOTIFICATION, jest.fn());
  const stopSecond = await startMicrophoneService(NOTIFICATION, jest.fn());

  stopFirst();
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  stopSecond();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('posts no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await startMicrophoneService(NOTIFICATION, jest.fn());

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
