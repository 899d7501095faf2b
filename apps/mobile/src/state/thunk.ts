import {
  createAsyncThunk,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api';
import type { Services } from '../native';
import type { CoalescingQueue } from './coalescingQueue';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  apiClient: ApiClient;
  syncQueue: CoalescingQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export const createAppThunk = createAsyncThunk.withTypes<{
  state: RootState;
  dispatch: AppDispatch;
  extra: ThunkExtra;
}>();
