import type { Action, ThunkDispatch, UnknownAction, UnsubscribeListener } from '@reduxjs/toolkit';

import type { ApiClient } from '../api';
import type { Services } from '../native';
import type { CoalescingQueue } from './coalescingQueue';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  apiClient: ApiClient;
  syncQueue: CoalescingQueue;
}

export interface AppDispatch extends ThunkDispatch<RootState, ThunkExtra, UnknownAction> {
  <Result>(thunk: AppThunk<Result>): Result;
  /** The listener middleware answers `addListener` with the function that removes the listener. */
  (action: Action<'listenerMiddleware/add'>): UnsubscribeListener;
}

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: ThunkExtra
) => Result;
