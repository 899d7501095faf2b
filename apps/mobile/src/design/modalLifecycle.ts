import { useEffect, useRef, useState } from 'react';

/** iOS presents one modal at a time, and removes a hidden one a few frames after React does. */
const NATIVE_DISMISSAL_MS = 80;

/** Returns the handler for a hidden modal. It calls `onClosed` once another modal may open. */
export function useDismissalHandler(onClosed: (() => void) | undefined): () => void {
  const latestOnClosed = useRef(onClosed);
  useEffect(() => {
    latestOnClosed.current = onClosed;
  });
  return () => {
    setTimeout(() => latestOnClosed.current?.(), NATIVE_DISMISSAL_MS);
  };
}

interface ModalVisibility {
  isVisible: boolean;
  onClose: () => void;
}

/**
 * Defers an action that was chosen in a modal until that modal has closed.
 * Spread `modalProps` on the `Sheet` or `Dialog`, and pass the action to `closeAndRun`.
 */
export function useDeferredAction({ isVisible, onClose }: ModalVisibility) {
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  function handleClosed() {
    if (pending) {
      setPending(null);
      onClose();
      pending.action();
    }
  }

  return {
    modalProps: { isVisible: isVisible && pending === null, onClose, onClosed: handleClosed },
    closeAndRun: (action: () => void) => setPending(current => current ?? { action }),
  };
}
