import { useRef, useState } from 'react';

import { isHandledError } from '../api';

interface AsyncAction {
  /** Runs `action` unless an earlier one is still pending. A failure becomes `error`. */
  run: (action: () => Promise<unknown>) => void;
  isPending: boolean;
  error: unknown;
  clearError: () => void;
}

/** Tracks the request behind one button or form. */
export function useAsyncAction(): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second press can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function run(action: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    action()
      .catch((reason: unknown) => setError(isHandledError(reason) ? null : reason))
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
