import { createEmitter, type Services, type Sound } from '../native';

interface PlaybackState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  uri: string | null;
  positionSec: number;
  durationSec: number;
  rate: number;
}

type PlaybackOutcome = 'ended' | 'failed';

const INITIAL_STATE: PlaybackState = {
  status: 'idle',
  uri: null,
  positionSec: 0,
  durationSec: 0,
  rate: 1,
};

/** Plays one source at a time, and pauses when another player or a recorder takes the focus. */
export function createPlaybackController({
  audioPlayer,
  audioFocus,
}: Pick<Services, 'audioPlayer' | 'audioFocus'>) {
  const changes = createEmitter();
  const outcomes = createEmitter<PlaybackOutcome>();
  let state = INITIAL_STATE;
  let sound: Sound | null = null;
  let releaseFocus = () => {};
  // Identifies the current load, so that a sound that finishes loading late is discarded.
  let loadId = 0;

  function updateState(update: Partial<PlaybackState>) {
    state = { ...state, ...update };
    changes.emit();
  }

  function unloadSound() {
    loadId++;
    releaseFocus();
    void sound?.stop();
    sound = null;
  }

  function finishPlayback(outcome: PlaybackOutcome) {
    unloadSound();
    updateState(outcome === 'ended' ? { status: 'idle', positionSec: 0 } : { status: 'failed' });
    outcomes.emit(outcome);
  }

  async function play(uri: string, startSec = 0) {
    unloadSound();
    const ownLoadId = loadId;
    releaseFocus = audioFocus.acquire(pause);
    const durationSec = uri === state.uri ? state.durationSec : 0;
    updateState({ status: 'loading', uri, positionSec: startSec, durationSec });

    const loadedSound = await audioPlayer.play(uri, {
      onProgress(progress) {
        if (ownLoadId === loadId && state.status === 'playing') updateState(progress);
      },
      onEnd() {
        if (ownLoadId === loadId) finishPlayback('ended');
      },
    });
    if (ownLoadId !== loadId) return loadedSound?.stop();
    if (!loadedSound) return finishPlayback('failed');
    sound = loadedSound;
    updateState({ status: 'playing' });
    if (state.positionSec > 0) void sound.seek(state.positionSec);
    if (state.rate !== 1) void sound.setRate(state.rate);
  }

  function pause() {
    if (state.status === 'loading') unloadSound();
    else if (state.status !== 'playing') return;
    releaseFocus();
    void sound?.pause();
    updateState({ status: 'paused' });
  }

  /** Continues a paused source, or replays one that has ended or failed. */
  async function resume() {
    if (state.uri === null || state.status === 'playing' || state.status === 'loading') return;
    if (!sound) return play(state.uri, state.positionSec);
    releaseFocus = audioFocus.acquire(pause);
    updateState({ status: 'playing' });
    await Promise.all([sound.resume(), sound.setRate(state.rate)]);
  }

  function seek(positionSec: number) {
    updateState({ positionSec });
    void sound?.seek(positionSec);
  }

  function setRate(rate: number) {
    updateState({ rate });
    // Android starts a paused player when its rate is set, so `resume` applies it instead.
    if (state.status === 'playing') void sound?.setRate(rate);
  }

  function stop() {
    unloadSound();
    updateState({ ...INITIAL_STATE, rate: state.rate });
  }

  return {
    actions: { play, pause, resume, seek, setRate, stop },
    getState: () => state,
    subscribe: changes.subscribe,
    subscribeToOutcomes: outcomes.subscribe,
  };
}
