import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../../api';
import {
  loadAdjacentMessages,
  loadMessages,
  LOCAL_REVISION,
  selectConversationById,
  selectIsOffline,
  selectThread,
  syncNow,
  threadClosed,
  threadOpened,
  useAppDispatch,
  useAppSelector,
} from '../../state';

export type ThreadHistory = ReturnType<typeof useThreadHistory>;

/** Keeps the thread at its conversation's revision. `targetId` is a message that must be loaded. */
export function useThreadHistory(conversationId: string, targetId: string | undefined) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const thread = useAppSelector(state => selectThread(state, conversationId));
  const revision = useAppSelector(
    state => selectConversationById(state, conversationId)?.revision ?? LOCAL_REVISION
  );
  const [missingTargetId, setMissingTargetId] = useState(() =>
    thread.messages.some(({ id }) => id === targetId) ? undefined : targetId
  );
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasSynced, setHasSynced] = useState(false);
  const loadingCursor = useRef<string | null>(null);

  useEffect(() => {
    dispatch(threadOpened({ conversationId, openedAt: Date.now() }));
    void dispatch(syncNow()).then(() => setHasSynced(true));
    return () => void dispatch(threadClosed({ conversationId }));
  }, [conversationId, dispatch]);

  // A streaming answer reports its own changes, and a range in mid-history is not kept current.
  const isStreaming = thread.messages.some(({ status }) => status === 'streaming');
  const isStale =
    thread.revision === null ||
    (thread.revision !== revision && thread.newerCursor === null && !isStreaming);
  const shouldLoad =
    revision !== LOCAL_REVISION && !isOffline && (isStale || missingTargetId !== undefined);

  useEffect(() => {
    if (!shouldLoad) return;
    setError(null);
    dispatch(loadMessages(conversationId, missingTargetId)).then(
      () => setMissingTargetId(undefined),
      (loadError: unknown) => {
        if (missingTargetId && hasErrorCode(loadError, 'not_found')) setMissingTargetId(undefined);
        else setError(loadError);
      }
    );
  }, [attemptCount, conversationId, dispatch, missingTargetId, shouldLoad]);

  function loadAdjacentPage(cursor: string | null) {
    if (cursor === null || cursor === loadingCursor.current) return;
    loadingCursor.current = cursor;
    setError(null);
    dispatch(loadAdjacentMessages(conversationId, cursor))
      .catch(setError)
      .finally(() => (loadingCursor.current = null));
  }

  const hasContent = thread.messages.length + thread.unsentMessages.length > 0;
  const isAwaitingFirstPage =
    revision !== LOCAL_REVISION && thread.revision === null && !hasContent;
  return {
    thread,
    /** True once the sync that opening the thread starts has ended. */
    hasSynced,
    /** False while there is nothing to show yet, or the target message is on its way. */
    isReady: !isAwaitingFirstPage && (missingTargetId === undefined || isOffline),
    error: isOffline ? 'offline' : error,
    retry: () => setAttemptCount(count => count + 1),
    loadOlder: () => loadAdjacentPage(thread.olderCursor),
    loadNewer: () => loadAdjacentPage(thread.newerCursor),
  };
}
