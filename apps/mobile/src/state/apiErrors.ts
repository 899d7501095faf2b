import type { ApiError, QuotaType } from '../api';
import { reachabilityChanged, selectIsServerReachable } from './connectivitySlice';
import { paywallRequested } from './promptsSlice';
import { endSession, expireSession } from './session';
import { selectIsSignedIn } from './sessionSlice';
import { syncNow } from './sync';
import type { AppThunk } from './thunk';

export function recordReachability(isReachable: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectIsServerReachable(getState()) !== isReachable) {
      dispatch(reachabilityChanged(isReachable));
    }
  };
}

/** Applies the app-wide consequences of a failed request. The caller still receives the error. */
export function handleApiError(error: ApiError): AppThunk {
  return (dispatch, getState) => {
    if (error.code === 'canceled') return;
    dispatch(recordReachability(error.code !== 'offline'));
    if (error.code === 'unauthorized' && selectIsSignedIn(getState())) {
      void dispatch(error.details.isAccountDeleted ? endSession() : expireSession());
    }
    if (error.code === 'quota_exceeded') {
      dispatch(paywallRequested({ quotaType: error.details.quotaType as QuotaType | undefined }));
      void dispatch(syncNow());
    }
  };
}
