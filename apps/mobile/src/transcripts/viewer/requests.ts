import { api } from '../../api';
import { callApi, changesReceived, deleteSyncedRow, type AppThunk } from '../../state';

/** Fetches and stores a transcript with a fresh signed URL. */
export function fetchTranscript(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const transcript = await dispatch(callApi(api.endpoints.getTranscript, id));
    dispatch(changesReceived({ transcripts: [transcript] }));
  };
}

export function renameTranscript(id: string, title: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const transcript = await dispatch(
      callApi(api.endpoints.renameTranscript, { id, renameTranscriptRequest: { title } })
    );
    dispatch(changesReceived({ transcripts: [transcript] }));
  };
}

export function deleteTranscript(id: string): AppThunk<Promise<void>> {
  return deleteSyncedRow(callApi(api.endpoints.deleteTranscript, id));
}
