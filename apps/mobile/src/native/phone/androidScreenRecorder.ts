import {
  DocumentDirectoryPath,
  ExternalCachesDirectoryPath,
  readDir,
} from '@dr.pogodin/react-native-fs';
import * as recorder from 'react-native-nitro-screen-recorder';

import { createEmitter } from '../emitter';
import type { CaptureEvent, ScreenRecorderService } from '../screenRecorder';
import { deletePath, toFileUri } from './fileSystem';
import { startMicrophoneService } from './microphoneService';
import { permissions } from './permissions';
import { readScreenClip } from './screenClip';

// The library remembers its last file in memory only, so a restarted app has to look here.
const OUTPUT_DIRECTORY = `${ExternalCachesDirectoryPath || DocumentDirectoryPath}/recordings`;

export function createAndroidScreenRecorder(): ScreenRecorderService {
  const events = createEmitter<CaptureEvent>();
  let stopMicrophoneService: (() => void) | null = null;

  function releaseMicrophone() {
    stopMicrophoneService?.();
    stopMicrophoneService = null;
  }

  function finishCapture(event: 'ended' | 'failed') {
    releaseMicrophone();
    events.emit(event);
  }

  async function stop() {
    await recorder.stopGlobalRecording();
  }

  recorder.addScreenRecordingListener({
    ignoreRecordingsInitiatedElsewhere: true,
    listener: ({ reason }) =>
      reason === 'began' ? events.emit('started') : finishCapture('ended'),
  });

  return {
    hasSystemCountdown: false,
    async requestConsent({ isMicrophoneEnabled, notification }) {
      // The library's service has the mediaProjection type only, which silences the microphone
      // over other apps. A microphone service can start only while this app is still visible.
      if (isMicrophoneEnabled)
        stopMicrophoneService = await startMicrophoneService(notification, stop);
      else await permissions.request('notifications');

      // The library rejects when the user declines.
      const isGranted = await recorder.requestScreenRecordingConsent().catch(() => false);
      if (!isGranted) releaseMicrophone();
      return isGranted;
    },
    releaseConsent() {
      releaseMicrophone();
      recorder.releaseScreenRecordingConsent();
    },
    start({ isMicrophoneEnabled }) {
      recorder.startGlobalRecording({
        options: { enableMic: isMicrophoneEnabled, usePreparedConsent: true },
        onRecordingError: () => finishCapture('failed'),
      });
    },
    stop,
    isCapturing: async () => recorder.getScreenRecordingSessionState() === 'recording',
    subscribe: events.subscribe,
    async getClip() {
      const entries = await readDir(OUTPUT_DIRECTORY).catch(() => []);
      // The clip sorts before `<name>_optimized.mp4`, a copy that a killed process leaves incomplete.
      const [clipPath] = entries.map(entry => entry.path).sort();
      return clipPath ? readScreenClip(toFileUri(clipPath)) : null;
    },
    discardClip: () => deletePath(OUTPUT_DIRECTORY),
  };
}
