import { useEffect, useState } from 'react';

/** Whole seconds since `startMs`, read from the clock so that time in the background counts. */
export function useElapsedSec(startMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((nowMs - startMs) / 1000));
}
