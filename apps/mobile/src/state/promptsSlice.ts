import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QuotaType } from '../api';

interface PaywallRequest {
  quotaType?: QuotaType;
}

interface PromptsState {
  isConsentRequested: boolean;
  paywallRequest: PaywallRequest | null;
}

const initialState: PromptsState = { isConsentRequested: false, paywallRequest: null };

/** What a request needs from the user. The navigator observes it and shows the matching view. */
export const promptsSlice = createSlice({
  name: 'prompts',
  initialState,
  reducers: {
    consentRequested(state) {
      state.isConsentRequested = true;
    },
    consentAnswered(state, _action: PayloadAction<{ isAccepted: boolean }>) {
      state.isConsentRequested = false;
    },
    paywallRequested(state, action: PayloadAction<PaywallRequest>) {
      state.paywallRequest = action.payload;
    },
    paywallOpened(state) {
      state.paywallRequest = null;
    },
  },
  selectors: {
    selectIsConsentRequested: state => state.isConsentRequested,
    selectPaywallRequest: state => state.paywallRequest,
  },
});

export const { consentRequested, consentAnswered, paywallRequested, paywallOpened } =
  promptsSlice.actions;
export const { selectIsConsentRequested, selectPaywallRequest } = promptsSlice.selectors;
