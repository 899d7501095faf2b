import type { Unsubscribe } from './results';

/** Gives the speaker and the microphone to one player or recorder at a time. */
export interface AudioFocus {
  /** Calls the previous holder's `onLoss`, and returns the function that releases the focus. */
  acquire(onLoss: () => void): Unsubscribe;
}

export function createAudioFocus(): AudioFocus {
  let holder: { onLoss: () => void } | null = null;
  return {
    acquire(onLoss) {
      const previousHolder = holder;
      const nextHolder = { onLoss };
      holder = nextHolder;
      previousHolder?.onLoss();
      return () => {
        if (holder === nextHolder) holder = null;
      };
    },
  };
}
