import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../native';
import { createPlaybackController } from './playbackController';
import { useLatest } from './useLatest';

interface AudioPlaybackOptions {
  onEnd?: () => void;
  onError?: () => void;
}

/** Playback state with actions that keep their identity. The sound stops on unmount. */
export function useAudioPlayback(options: AudioPlaybackOptions = {}) {
  const services = useServices();
  const [controller] = useState(() => createPlaybackController(services));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const optionsRef = useLatest(options);

  useEffect(
    () =>
      controller.subscribeToOutcomes(outcome =>
        outcome === 'ended' ? optionsRef.current.onEnd?.() : optionsRef.current.onError?.()
      ),
    [controller, optionsRef]
  );
  useEffect(() => controller.actions.stop, [controller]);

  return { ...state, ...controller.actions };
}
