import { createSelector } from '@reduxjs/toolkit';

import { api } from '../../api';
import { selectIsOffline } from '../connectivitySlice';
import { callApi } from '../requests';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';
import { photoFileDeleted, photoFileStored, selectPhotoFile } from './photoFilesSlice';
import { listRetainedThreads, trimThread } from './threadCache';

/** The server stores a photo as a JPEG of at most 2,048 pixels a side, so about 1 MB at most. */
const MAX_PHOTO_COUNT = 60;

/** The photos of the cached messages: the most recently opened thread first, and newest first. */
export const selectCachedPhotoIds = createSelector(
  [(state: RootState) => state.threads, (state: RootState) => state.conversations.entities],
  (threads, conversationsById) => {
    const photoIds = listRetainedThreads(threads).flatMap(([id, thread]) => {
      // A full sync removes a deleted conversation, but not its thread.
      const messages = conversationsById[id] ? trimThread(thread).messages : [];
      return [...messages, ...thread.unsentMessages]
        .reverse()
        .flatMap(message => message.photoIds ?? []);
    });
    return [...new Set(photoIds)].slice(0, MAX_PHOTO_COUNT);
  }
);

export function deletePhotoFile(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const file = selectPhotoFile(getState(), photoId);
    if (!file) return;
    dispatch(photoFileDeleted(photoId));
    await files.deleteFile(file);
  };
}

function downloadPhotoFile(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const isNeeded = (): boolean => selectCachedPhotoIds(getState()).includes(photoId);
    if (selectPhotoFile(getState(), photoId) || selectIsOffline(getState()) || !isNeeded()) return;

    const name = `${photoId}.jpg`;
    const { remoteUrl } = await dispatch(callApi(api.endpoints.getPhoto, photoId));
    const download = await files.downloadFile(remoteUrl, { name, mimeType: 'image/jpeg' });
    if (download.status !== 'written') return;
    const result = await files.storeFile(download.file, `photos/${name}`);
    if (result.status !== 'written') return;
    // The message can be deleted, or the session can end, during the download.
    if (isNeeded()) dispatch(photoFileStored({ photoId, file: result.file }));
    else await files.deleteFile(result.file);
  };
}

/** Makes the stored files match `selectCachedPhotoIds`. The next run repeats a failed download. */
export function updatePhotoCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photoIds = selectCachedPhotoIds(getState());
    const unusedIds = Object.keys(getState().photoFiles).filter(id => !photoIds.includes(id));
    await Promise.allSettled(unusedIds.map(id => dispatch(deletePhotoFile(id))));
    for (const id of photoIds) await dispatch(downloadPhotoFile(id)).catch(() => undefined);
  };
}
