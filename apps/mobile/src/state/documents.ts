import { addListener } from '@reduxjs/toolkit';

import { api, ApiError, toApiError, type Job } from '../api';
import type { DeviceFile } from '../native';
import { ensureAiConsent } from './consent';
import { deleteSyncedRow } from './deletion';
import {
  documentUploadChanged,
  documentUploadRemoved,
  documentUploadStarted,
} from './documentUploadsSlice';
import { mutateJob } from './jobs';
import { callApi, uploadFile } from './requests';
import { syncNow } from './sync';
import type { AppThunk } from './thunk';

/** Never rejects: a failed upload stays listed with its error, and can be sent again under `id`. */
export function uploadDocument(id: string, file: DeviceFile): AppThunk<Promise<void>> {
  return async dispatch => {
    const controller = new AbortController();
    dispatch(
      addListener({
        predicate: action => documentUploadRemoved.match(action) && action.payload === id,
        effect(_action, listener) {
          listener.unsubscribe();
          controller.abort();
        },
      })
    );
    dispatch(documentUploadStarted({ id, file }));
    try {
      if (!(await dispatch(ensureAiConsent()))) throw new ApiError('consent_required');
      const upload = uploadFile<Job>({
        url: '/documents',
        file,
        fields: { id },
        signal: controller.signal,
        onProgress: progress => dispatch(documentUploadChanged({ id, progress })),
      });
      await dispatch(mutateJob(upload));
      // The sync brings the document, which takes the place of the upload in the list.
      await dispatch(syncNow());
      dispatch(documentUploadRemoved(id));
    } catch (error) {
      dispatch(documentUploadChanged({ id, errorCode: toApiError(error).code }));
    }
  };
}

/** Also cancels and refunds a document that is still being processed. */
export function deleteDocument(id: string): AppThunk<Promise<void>> {
  return deleteSyncedRow(callApi(api.endpoints.deleteDocument, id));
}
