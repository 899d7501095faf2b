import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Quota, QuotaType, User } from '../api';
import { changesReceived } from './changes';

interface AccountState {
  user: User | null;
  quota: Quota | null;
}

const initialState: AccountState = { user: null, quota: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(changesReceived, (state, { payload: { user, quota } }) => {
      if (user && state.user && user.revision < state.user.revision) return;
      const previous = original(state) ?? state;
      // Every sync repeats both. Equal values keep their identity, so nothing is rendered or stored.
      return copyWithStructuralSharing(previous, {
        user: user ?? previous.user,
        quota: quota ?? previous.quota,
      });
    });
  },
  selectors: {
    selectUser: state => state.user,
    selectIsPro: state => state.user?.isPro ?? false,
    selectHasAiConsent: state => state.user?.hasAiConsent ?? false,
    selectQuota: state => state.quota,
    /** Returns null before the first sync. */
    selectRemainingQuota: (state, quotaType: QuotaType) => {
      const usage = state.quota?.usage[quotaType];
      return usage ? Math.max(0, usage.limit - usage.used) : null;
    },
  },
});

export const { selectUser, selectIsPro, selectHasAiConsent, selectQuota, selectRemainingQuota } =
  accountSlice.selectors;
