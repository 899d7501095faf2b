import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredFile } from '../../native';

/** The device's copies of the photos in cached messages, by photo ID. */
export const photoFilesSlice = createSlice({
  name: 'photoFiles',
  initialState: {} as Record<string, StoredFile>,
  reducers: {
    photoFileStored(state, { payload }: PayloadAction<{ photoId: string; file: StoredFile }>) {
      state[payload.photoId] = payload.file;
    },
    photoFileDeleted(state, { payload: photoId }: PayloadAction<string>) {
      delete state[photoId];
    },
  },
  selectors: {
    selectPhotoFile: (state, photoId: string): StoredFile | undefined => state[photoId],
  },
});

export const { photoFileStored, photoFileDeleted } = photoFilesSlice.actions;
export const { selectPhotoFile } = photoFilesSlice.selectors;
