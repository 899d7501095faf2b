import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';

import { api, type TranscriptSegment } from '../../api';
import { selectCachedSegments, transcriptOpened, type RootState } from '../../state';

interface TranscriptSegments {
  segments: TranscriptSegment[] | undefined;
  error: unknown;
  refetch: () => void;
}

/** Segments never change, so those of a recently opened transcript need no request. */
export function useTranscriptSegments(id: string): TranscriptSegments {
  const store = useStore<RootState>();
  // Read once, so that an open transcript keeps its segments when the cache evicts them.
  const cachedSegments = useMemo(() => selectCachedSegments(store.getState(), id), [id, store]);
  const { currentData, error, refetch } = api.useListTranscriptSegmentsQuery(id, {
    skip: cachedSegments !== undefined,
  });
  const segments = cachedSegments ?? currentData?.items;

  useEffect(() => {
    if (segments) store.dispatch(transcriptOpened({ id, segments }));
  }, [id, segments, store]);

  return { segments, error, refetch };
}
