import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api';
import type { DeviceFile } from '../native';

/** A PDF that the server has not accepted yet. `id` becomes the ID of its document and its job. */
export interface DocumentUpload {
  id: string;
  file: DeviceFile;
  progress: number;
  errorCode: ApiErrorCode | null;
}

const initialState: Record<string, DocumentUpload> = {};

/** Not persisted, because a picked file is readable for one launch only. */
export const documentUploadsSlice = createSlice({
  name: 'documentUploads',
  initialState,
  reducers: {
    documentUploadStarted(state, { payload }: PayloadAction<Pick<DocumentUpload, 'id' | 'file'>>) {
      state[payload.id] = { ...payload, progress: 0, errorCode: null };
    },
    documentUploadChanged(
      state,
      { payload }: PayloadAction<{ id: string } & Partial<DocumentUpload>>
    ) {
      const upload = state[payload.id];
      if (upload) Object.assign(upload, payload);
    },
    /** Also aborts the request. */
    documentUploadRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  selectors: { selectDocumentUploads: state => state },
});

export const { documentUploadStarted, documentUploadChanged, documentUploadRemoved } =
  documentUploadsSlice.actions;
export const { selectDocumentUploads } = documentUploadsSlice.selectors;
