import { api, type MediaItem } from '../api';
import { changesReceived } from './changes';
import { deleteSyncedRow } from './deletion';
import { callApi } from './requests';
import type { AppThunk } from './thunk';

/** Fetches and stores a media item with fresh signed URLs. */
export function fetchMediaItem(mediaId: string): AppThunk<Promise<MediaItem>> {
  return async dispatch => {
    const item = await dispatch(callApi(api.endpoints.getMedia, mediaId));
    dispatch(changesReceived({ media: [item] }));
    return item;
  };
}

export function deleteMediaItem(mediaId: string): AppThunk<Promise<void>> {
  return deleteSyncedRow(callApi(api.endpoints.deleteMedia, mediaId));
}
