import { api, type User } from '../api';
import { getActiveLanguage } from '../i18n';
import { changesReceived } from './changes';
import { applyLanguage } from './language';
import {
  readPreferences,
  readSnapshot,
  savePreferences,
  saveSnapshot,
  STORAGE_KEYS,
} from './persistence';
import { preferencesChanged } from './preferencesSlice';
import { addPendingRevocation, readPendingRevocations } from './revocation';
import { slicesRestored } from './rootReducer';
import { selectToken, sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './thunk';

/** Loads what the previous launch stored. It makes no request, so it also works offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { keyValueStorage, secureStorage } }) => {
    const [preferences, token, signedOutTokens, snapshot] = await Promise.all([
      readPreferences(keyValueStorage),
      secureStorage.getItem(STORAGE_KEYS.token),
      readPendingRevocations(secureStorage),
      readSnapshot(keyValueStorage),
    ]);
    if (preferences) dispatch(preferencesChanged(preferences));
    const isSignOutInterrupted = token !== null && signedOutTokens.includes(token);
    if (token && !isSignOutInterrupted) {
      dispatch(sessionStarted(token));
      if (snapshot) dispatch(slicesRestored(snapshot.slices));
    }
    await dispatch(applyLanguage());
    if (isSignOutInterrupted) await dispatch(endSession());
  };
}

function clearAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { files, keyValueStorage, screenRecorder } = services;
    // Rejects on an iOS build without the app group, which cannot have recorded anything.
    await Promise.allSettled([screenRecorder.stop().then(screenRecorder.discardClip)]);
    await Promise.all([keyValueStorage.clear(), files.clear()]);
    await dispatch(savePreferences());
  };
}

function resetSession(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { apiClient, services }) => {
    apiClient.abortAll();
    // A token that outlived a reinstall skipped the language question; it is not asked afterwards.
    dispatch(preferencesChanged({ language: getActiveLanguage().tag }));
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    return services.secureStorage.removeItem(STORAGE_KEYS.token);
  };
}

export function startSession({
  token,
  user,
}: {
  token: string;
  user: User;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const snapshot = await readSnapshot(services.keyValueStorage);
    const isSameAccount = snapshot?.userId === user.id;
    if (snapshot && !isSameAccount) await dispatch(clearAccountData());
    await services.secureStorage.setItem(STORAGE_KEYS.token, token);
    dispatch(sessionStarted(token));
    if (isSameAccount) dispatch(slicesRestored(snapshot.slices));
    dispatch(changesReceived({ user }));
    await dispatch(saveSnapshot());
  };
}

/** Resets the state and deletes the account's token, cached data and files from the device. */
export function endSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(resetSession()), dispatch(clearAccountData())]);
  };
}

/** Ends the session without waiting for the server. `useTokenRevocation` then revokes the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = selectToken(getState());
    try {
      if (token) await addPendingRevocation(services.secureStorage, token);
    } finally {
      await dispatch(endSession());
    }
  };
}

/**
 * Ends a session that the server no longer accepts. The user got no warning, so the snapshot and
 * the files stay until the next sign-in, which restores them for this account or deletes them.
 */
export function expireSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(saveSnapshot()), dispatch(resetSession())]);
    await dispatch(savePreferences());
  };
}
