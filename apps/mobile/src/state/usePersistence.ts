import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { useAppDispatch } from './hooks';
import { hasPersistedChange, saveSnapshot } from './persistence';
import type { RootState } from './rootReducer';

const SAVE_DELAY_MS = 500;

/** Saves the account's slices shortly after they change, and at once when the app is left. */
export function usePersistence(): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let savedState = store.getState();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function saveChanges(): void {
      clearTimeout(timer);
      timer = undefined;
      if (!hasPersistedChange(store.getState(), savedState)) return;
      savedState = store.getState();
      void dispatch(saveSnapshot());
    }

    const unsubscribe = store.subscribe(() => {
      timer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', saveChanges);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      saveChanges();
    };
  }, [dispatch, store]);
}
