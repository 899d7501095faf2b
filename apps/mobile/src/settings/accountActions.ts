import { api, ApiError } from '../api';
import { type AppThunk, callApi, endSession } from '../state';

/** Clears the device only after the server has accepted the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callApi(api.endpoints.deleteAccount, undefined));
    await dispatch(endSession());
  };
}

/** Downloads the account's ZIP archive and opens the system's save dialog. True when saved. */
export function exportAccountData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const { url, fileName } = await dispatch(callApi(api.endpoints.createExportLink, undefined));
    const download = await files.downloadFile(url, { name: fileName, mimeType: 'application/zip' });
    if (download.status !== 'written') throw new ApiError('unknown');
    const outcome = await files.exportFile(download.file);
    if (outcome === 'failed') throw new ApiError('unknown');
    return outcome === 'completed';
  };
}
