import { addListener, isAnyOf } from '@reduxjs/toolkit';

import { selectHasAiConsent } from './accountSlice';
import { consentAnswered, consentRequested } from './promptsSlice';
import { sessionEnded } from './sessionSlice';
import type { AppThunk } from './thunk';

/** Opens the consent sheet, and resolves to true when the server has stored the acceptance. */
export function requestAiConsent(): AppThunk<Promise<boolean>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          matcher: isAnyOf(consentAnswered, sessionEnded),
          effect(action, listener) {
            listener.unsubscribe();
            resolve(consentAnswered.match(action) && action.payload.isAccepted);
          },
        })
      );
      dispatch(consentRequested());
    });
}

/** Asks ahead of a request that is too large to send twice, such as an upload. */
export function ensureAiConsent(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    selectHasAiConsent(getState()) || dispatch(requestAiConsent());
}
