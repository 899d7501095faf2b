import { useCallback, useEffect, useState } from 'react';

import {
  fetchMediaItem,
  selectMediaItemById,
  selectRecordingById,
  useAppDispatch,
  useAppSelector,
} from '../../state';
import type { ViewerItem } from './mediaFiles';

interface ViewerItemState {
  item: ViewerItem | undefined;
  /** The item was shown and has since been deleted, here or on another device. */
  isDeleted: boolean;
  error: unknown;
  reload: () => void;
}

/** Selects a media item or a recording, and fetches an item that no sync has delivered yet. */
export function useViewerItem(mediaId: string): ViewerItemState {
  const dispatch = useAppDispatch();
  const item = useAppSelector(
    state => selectMediaItemById(state, mediaId) ?? selectRecordingById(state, mediaId)
  );
  const [shownId, setShownId] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  if (item && shownId !== mediaId) setShownId(mediaId);
  const wasShown = shownId === mediaId;

  const reload = useCallback(() => {
    setError(null);
    dispatch(fetchMediaItem(mediaId)).catch(setError);
  }, [dispatch, mediaId]);

  useEffect(() => {
    if (!wasShown) reload();
  }, [reload, wasShown]);

  return { item, isDeleted: wasShown && !item, error, reload };
}
