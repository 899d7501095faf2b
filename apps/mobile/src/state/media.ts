import { api, hasErrorCode, type MediaItem } from '../api';
import { changesReceived } from './changes';
import { callApi } from './requests';
import { syncNow } from './sync';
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
  return async dispatch => {
    try {
      const tombstone = await dispatch(callApi(api.endpoints.deleteMedia, mediaId));
      dispatch(changesReceived({ tombstones: [tombstone] }));
    } catch (error) {
      // Another device has already deleted the item; the sync brings its tombstone.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    void dispatch(syncNow());
  };
}
