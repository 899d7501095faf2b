import {
  createEmitter,
  type AudioRecording,
  type RecordedAudio,
  type RecordingNotification,
  type RecordingProgress,
  type Services,
} from '../native';

interface RecordingState extends RecordingProgress {
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'failed';
}

export interface RecordingOptions {
  /** Receives the audio however the recording ends, unless it is discarded. */
  onFinish: (recorded: RecordedAudio) => void;
  maxDurationSec: number;
  notification?: RecordingNotification;
}

const INITIAL_STATE: RecordingState = { status: 'idle', durationSec: 0, level: 0 };

export function createRecordingController(
  { audioRecorder, audioFocus }: Pick<Services, 'audioRecorder' | 'audioFocus'>,
  getOptions: () => RecordingOptions
) {
  const changes = createEmitter();
  let state = INITIAL_STATE;
  let recording: AudioRecording | null = null;
  let releaseFocus = () => {};
  // Identifies the current start, so that a recording that opens after `stop` is closed again.
  let startId = 0;

  function updateState(update: Partial<RecordingState>) {
    state = { ...state, ...update };
    changes.emit();
  }

  async function start() {
    if (state.status !== 'idle' && state.status !== 'failed') return;
    const ownStartId = ++startId;
    releaseFocus = audioFocus.acquire(pause);
    updateState({ ...INITIAL_STATE, status: 'starting' });

    const startedRecording = await audioRecorder.start(
      {
        onProgress(progress) {
          if (state.status !== 'recording') return;
          updateState(progress);
          if (progress.durationSec >= getOptions().maxDurationSec) void stop();
        },
        onInterruption: () => updateState({ status: 'paused', level: 0 }),
        onStopRequest: () => void stop(),
      },
      getOptions().notification
    );
    if (ownStartId !== startId) return void startedRecording?.discard();
    recording = startedRecording;
    if (!recording) releaseFocus();
    updateState({ status: recording ? 'recording' : 'failed' });
  }

  function pause() {
    if (state.status !== 'recording') return;
    updateState({ status: 'paused', level: 0 });
    void recording?.pause();
  }

  function resume() {
    if (state.status !== 'paused') return;
    releaseFocus = audioFocus.acquire(pause);
    updateState({ status: 'recording' });
    void recording?.resume();
  }

  /** Resets the state, and returns the recording that was open. */
  function detachRecording() {
    const openRecording = recording;
    startId++;
    recording = null;
    releaseFocus();
    updateState(INITIAL_STATE);
    return openRecording;
  }

  async function stop() {
    const recorded = await detachRecording()?.stop();
    if (recorded) getOptions().onFinish(recorded);
    else if (recorded === null) updateState({ status: 'failed' });
  }

  return {
    start,
    actions: { pause, resume, stop, discard: async () => detachRecording()?.discard() },
    getState: () => state,
    subscribe: changes.subscribe,
  };
}
