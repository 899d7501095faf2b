import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Persisted in the keychain only. */
  token: string | null;
}

const initialState: SessionState = { token: null };

/** Both actions also reset every account slice; see `rootReducer`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({ token: action.payload }),
    sessionEnded: () => initialState,
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn } = sessionSlice.selectors;
