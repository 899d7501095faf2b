import { useCallback, useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../api';
import { selectIsOffline, useAppSelector } from '../state';
import { useLatest } from './useLatest';

/** A URL that fails again within this interval after a refresh has not merely expired. */
const MIN_REFRESH_INTERVAL_MS = 30_000;

export interface UrlRefresh {
  /** Increases after each refresh. Use it as the `key` of the view that loads the URL. */
  refreshCount: number;
  hasFailed: boolean;
  handleLoadError: () => void;
  retry: () => void;
}

/**
 * Recovers from an expired signed URL of the file `fileId`. `fetchFreshUrl` must store the new URL
 * before it resolves. A load that failed offline is retried on reconnection.
 */
export function useUrlRefresh(fileId: string, fetchFreshUrl: () => Promise<unknown>): UrlRefresh {
  const isOffline = useAppSelector(selectIsOffline);
  const fetchFreshUrlRef = useLatest(fetchFreshUrl);
  const lastRefresh = useRef({ fileId, timeMs: -Infinity });
  const [refreshCount, setRefreshCount] = useState(0);
  // State is tagged with the file, because a list recycles the calling component.
  const [failure, setFailure] = useState<{ fileId: string; wasOffline: boolean } | null>(null);
  const hasFailed = failure?.fileId === fileId;

  const retry = useCallback(() => {
    lastRefresh.current = { fileId, timeMs: Date.now() };
    setFailure(null);
    fetchFreshUrlRef.current().then(
      () => setRefreshCount(count => count + 1),
      (error: unknown) => setFailure({ fileId, wasOffline: hasErrorCode(error, 'offline') })
    );
  }, [fetchFreshUrlRef, fileId]);

  const canRecover = hasFailed && failure.wasOffline && !isOffline;
  useEffect(() => {
    if (canRecover) retry();
  }, [canRecover, retry]);

  function handleLoadError() {
    const isFresh =
      lastRefresh.current.fileId === fileId &&
      Date.now() - lastRefresh.current.timeMs < MIN_REFRESH_INTERVAL_MS;
    if (isOffline || isFresh) setFailure({ fileId, wasOffline: isOffline });
    else retry();
  }

  return { refreshCount, hasFailed, handleLoadError, retry };
}
