import { createTestStore } from '../../test';
import { changeAppState } from '../../test/renderDeviceHook';
import { selectHasUnsavedRecordings, selectRecorder, selectRecordings } from '../state';
import { slicesRestored } from '../state/rootReducer';
import {
  cancelCapture,
  finishCapture,
  handleCaptureEvent,
  recoverCapture,
  startCapture,
} from './capture';

const OPTIONS = {
  isMicrophoneEnabled: true,
  notification: { title: 'Recording', stopLabel: 'Stop' },
};

function createRecorder() {
  const { store, services } = createTestStore({ isOffline: true });
  services.screenRecorder.subscribe(event => store.dispatch(handleCaptureEvent(event)));
  async function start(elapsedMs = 3000) {
    void store.dispatch(startCapture(OPTIONS));
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }
  return {
    ...services,
    store,
    start,
    async recordClip() {
      await start();
      services.screenRecorder.emit('ended');
      await jest.advanceTimersByTimeAsync(0);
    },
    restart(recorder: object) {
      store.dispatch(slicesRestored({ recorder }));
      return store.dispatch(recoverCapture());
    },
    getState: () => selectRecorder(store.getState()),
    getRecordings: () => selectRecordings(store.getState()),
  };
}

jest.useFakeTimers();

describe('starting', () => {
  it('captures nothing until the countdown has ended', async () => {
    const { start, screenRecorder, getState } = createRecorder();

    await start(2999);
    expect(getState()).toEqual({ status: 'countingDown', remainingSec: 1 });
    expect(screenRecorder.start).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(getState().status).toBe('recording');
  });

  it('returns to idle when consent is declined', async () => {
    const { start, screenRecorder, getState } = createRecorder();
    screenRecorder.requestConsent.mockResolvedValue(false);

    await start();

    expect(getState()).toEqual({ status: 'idle' });
  });

  it('releases the consent when the countdown is canceled', async () => {
    const { start, store, screenRecorder } = createRecorder();
    await start(2500);

    store.dispatch(cancelCapture());
    await jest.advanceTimersByTimeAsync(5000);

    expect(screenRecorder.releaseConsent).toHaveBeenCalled();
    expect(screenRecorder.start).not.toHaveBeenCalled();
  });

  it('asks for consent once on a double tap', async () => {
    const { start, screenRecorder } = createRecorder();

    await Promise.all([start(0), start(0)]);

    expect(screenRecorder.requestConsent).toHaveBeenCalledTimes(1);
  });

  it('leaves the countdown to a system that has its own', async () => {
    const { start, screenRecorder, getState } = createRecorder();
    screenRecorder.hasSystemCountdown = true;

    await start(0);

    expect(getState().status).toBe('recording');
  });

  it('starts without waiting for a timer when the user switches to another app', async () => {
    const { start, getState } = createRecorder();
    await start(2000);

    await changeAppState('background');

    expect(getState().status).toBe('recording');
  });

  it('says so when the device cannot start the capture', async () => {
    const { start, screenRecorder, getState } = createRecorder();
    screenRecorder.start.mockImplementation(() => screenRecorder.emit('failed'));

    await start();

    expect(getState()).toEqual({ status: 'captureFailed', reason: 'notStarted' });
  });
});

describe('saving', () => {
  it('saves a clip that the system stops to the Library and the gallery', async () => {
    const { recordClip, getRecordings } = createRecorder();

    await recordClip();

    expect(getRecordings()).toMatchObject([{ durationSec: 10, isInGallery: true }]);
    expect(getRecordings()[0]?.file.path).toMatch(/^recordings\/Octavo-\d+\.mp4$/);
  });

  it('keeps the clip in the Library when the gallery is denied', async () => {
    const { recordClip, permissions, store } = createRecorder();
    permissions.request.mockResolvedValue('blocked');

    await recordClip();

    expect(selectHasUnsavedRecordings(store.getState())).toBe(true);
  });

  it('keeps the clip on a full disk, and saves it on retry', async () => {
    const { recordClip, files, store, screenRecorder, getState, getRecordings } = createRecorder();
    files.storeFile.mockResolvedValueOnce({ status: 'storageFull' });
    await recordClip();
    expect(getState()).toEqual({ status: 'saveFailed', isStorageFull: true });
    // The one call precedes the capture.
    expect(screenRecorder.discardClip).toHaveBeenCalledTimes(1);

    await store.dispatch(finishCapture());

    expect(getRecordings()).toHaveLength(1);
  });

  it('saves once when the end is reported twice', async () => {
    const { start, screenRecorder, getRecordings } = createRecorder();
    await start();

    screenRecorder.emit('ended');
    screenRecorder.emit('ended');
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecordings()).toHaveLength(1);
  });
});

describe('after a restart', () => {
  it('continues a capture that is still running', async () => {
    const { restart, screenRecorder, getState } = createRecorder();
    screenRecorder.isCapturing.mockResolvedValue(true);

    await restart({ status: 'recording', startedAtMs: 5 });

    expect(getState()).toEqual({ status: 'recording', startedAtMs: 5 });
  });

  it.each(['starting', 'recording', 'saving', 'saveFailed'])(
    'saves the clip that was left while %s',
    async status => {
      const { restart, getRecordings } = createRecorder();

      await restart({ status });

      expect(getRecordings()).toHaveLength(1);
    }
  );

  it('says that a capture without a playable clip was interrupted', async () => {
    const { restart, screenRecorder, getState } = createRecorder();
    screenRecorder.getClip.mockResolvedValue(null);

    await restart({ status: 'recording', startedAtMs: 5 });

    expect(getState()).toEqual({ status: 'captureFailed', reason: 'interrupted' });
  });

  it('abandons a countdown', async () => {
    const { restart, getState } = createRecorder();

    await restart({ status: 'countingDown', remainingSec: 2 });

    expect(getState()).toEqual({ status: 'idle' });
  });
});
