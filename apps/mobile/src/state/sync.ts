import { api, hasErrorCode, toApiError, type UpdateUserApiArg } from '../api';
import { i18n } from '../i18n';
import { changesReceived } from './changes';
import { callApi } from './requests';
import { selectIsSignedIn } from './sessionSlice';
import { localeUploaded, selectSyncCursor, syncFailed } from './syncSlice';
import type { AppThunk } from './thunk';

export function updateUser(changes: UpdateUserApiArg): AppThunk<Promise<void>> {
  return async dispatch => {
    const user = await dispatch(callApi(api.endpoints.updateUser, changes));
    dispatch(changesReceived({ user }));
  };
}

/** Sends a language once, so that two devices with different languages do not alternate. */
function uploadLocale(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const locale = i18n.language;
    const { account, sync } = getState();
    if (sync.uploadedLocale === locale) return;
    try {
      if (account.user?.locale !== locale) await dispatch(updateUser({ locale }));
    } catch (error) {
      // A server that does not have this language yet must not stop every sync.
      if (!hasErrorCode(error, 'invalid_request')) throw error;
    }
    dispatch(localeUploaded(locale));
  };
}

function downloadChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = selectSyncCursor(getState()) ?? undefined;
      const page = await dispatch(callApi(api.endpoints.getChanges, cursor));
      dispatch(changesReceived(page));
      hasMore = page.hasMore;
    }
  };
}

/** Resolves after a sync that started after this call. A failure is stored, not thrown. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncQueue }) =>
    syncQueue.run(async () => {
      if (!selectIsSignedIn(getState())) return;
      try {
        await dispatch(uploadLocale());
        await dispatch(downloadChanges());
      } catch (error) {
        const { code } = toApiError(error);
        if (code !== 'canceled') dispatch(syncFailed(code));
      }
    });
}
