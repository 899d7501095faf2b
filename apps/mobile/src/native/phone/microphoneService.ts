import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { RecordingNotification } from '../audioRecorder';
import { createEmitter } from '../emitter';
import { permissions } from './permissions';

const CHANNEL_ID = 'recording';
const STOP_ACTION_ID = 'stop';

const stopRequests = createEmitter();
let activeClientCount = 0;

async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP_ACTION_ID) {
    stopRequests.emit();
  }
}

/** Call once at launch, outside any component. */
export function registerMicrophoneService(): void {
  if (Platform.OS !== 'android') return;
  // The task never settles: `stopForegroundService` ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);
}

/**
 * Keeps the microphone open in the background, which on Android takes a foreground service with a
 * notification; iOS has the audio background mode. Resolves to the function that ends the service.
 */
export async function startMicrophoneService(
  { title, stopLabel }: RecordingNotification,
  onStopRequest: () => void
): Promise<() => void> {
  if (Platform.OS !== 'android') return () => {};
  // The service also runs when this is refused; only its notification is then hidden.
  await permissions.request('notifications');
  await notifee.createChannel({ id: CHANNEL_ID, name: title, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: [{ title: stopLabel, pressAction: { id: STOP_ACTION_ID } }],
    },
  });
  const unsubscribe = stopRequests.subscribe(onStopRequest);
  activeClientCount++;
  return () => {
    unsubscribe();
    // A voice recording and a screen recording can overlap, and Notifee has one service.
    if (--activeClientCount === 0) void notifee.stopForegroundService();
  };
}
