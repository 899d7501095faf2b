import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { useTransactionRecovery } from './billing';
import { useFontsLoaded } from './design';
import type { Services } from './native';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { useOfflineAnnouncement } from './navigation/OfflineBanner';
import { ConsentSheet } from './settings';
import {
  createStore,
  restoreSession,
  useAutomaticSync,
  useConnectivityMonitor,
  usePersistence,
  usePhotoCache,
  useTokenRevocation,
} from './state';

/** Work that continues whichever screen is open. */
function BackgroundTasks() {
  useConnectivityMonitor();
  useOfflineAnnouncement();
  useAutomaticSync();
  usePersistence();
  usePhotoCache();
  useTokenRevocation();
  useTransactionRecovery();
  return null;
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useFontsLoaded() && isRestored;

  useEffect(() => {
    void store.dispatch(restoreSession()).finally(() => setIsRestored(true));
  }, [store]);

  useEffect(() => {
    if (isReady) void services.splash.hide();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <BackgroundTasks />
      <ErrorBoundary>
        <AppNavigation />
        <ConsentSheet />
      </ErrorBoundary>
    </AppProviders>
  );
}
