import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import * as recorder from 'react-native-nitro-screen-recorder';

import { createEmitter } from '../emitter';
import type { CaptureEvent, ScreenRecorderService } from '../screenRecorder';
import { deletePath } from './fileSystem';
import { mediaModule } from './mediaModule';
import { readScreenClip } from './screenClip';

// The system's three-second countdown continues after its sheet is closed.
const START_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 20;

/** Resolves to the first truthy result of `readValue`, or to null after five seconds. */
async function pollValue<Value>(readValue: () => Promise<Value>): Promise<Value | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const value = await readValue();
    if (value) return value;
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

export function createIosScreenRecorder(): ScreenRecorderService {
  const events = createEmitter<CaptureEvent>();
  // AirPlay and the system's own recorder also capture the screen; they are ignored while idle.
  let phase: 'idle' | 'requested' | 'capturing' = 'idle';
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  function enterPhase(nextPhase: typeof phase, event: CaptureEvent) {
    phase = nextPhase;
    events.emit(event);
  }

  /** Reads the system's state, because a suspended or restarted app misses the library's events. */
  async function refreshPhase() {
    if (phase === 'idle') return;
    const isCaptured = await mediaModule.isScreenCaptured();
    if (phase === 'requested' && (isCaptured || recorder.retrieveLastGlobalRecording())) {
      enterPhase('capturing', 'started');
    }
    if (phase === 'capturing' && !isCaptured) enterPhase('idle', 'ended');
  }

  async function expireRequest() {
    await refreshPhase();
    if (phase === 'requested') enterPhase('idle', 'declined');
  }

  recorder.addScreenRecordingListener({
    ignoreRecordingsInitiatedElsewhere: false,
    listener: refreshPhase,
  });
  AppState.addEventListener('change', refreshPhase);
  recorder.addBroadcastPickerListener(event => {
    clearTimeout(startTimer);
    if (event === 'dismissed') startTimer = setTimeout(expireRequest, START_TIMEOUT_MS);
  });

  return {
    hasSystemCountdown: true,
    requestConsent: async () => true,
    releaseConsent() {
      phase = 'idle';
    },
    start({ isMicrophoneEnabled }) {
      phase = 'requested';
      recorder.startGlobalRecording({
        options: { enableMic: isMicrophoneEnabled },
        onRecordingError: () => enterPhase('idle', 'failed'),
      });
    },
    async stop() {
      // The library's own stop does nothing for a broadcast that an earlier launch started.
      mediaModule.stopBroadcast();
      if (phase === 'capturing')
        await pollValue(async () => !(await mediaModule.isScreenCaptured()));
    },
    async isCapturing() {
      phase = (await mediaModule.isScreenCaptured()) ? 'capturing' : 'idle';
      return phase === 'capturing';
    },
    subscribe: events.subscribe,
    async getClip() {
      // After a stop from the system, the extension finalizes the MP4 once the capture has ended.
      const file = await pollValue(async () => recorder.retrieveLastGlobalRecording());
      return file ? readScreenClip(file.path) : null;
    },
    async discardClip() {
      recorder.clearCache();
      // `retrieveLastGlobalRecording` leaves a copy here on every call.
      await deletePath(`${CachesDirectoryPath}/ScreenRecordings`);
    },
  };
}
