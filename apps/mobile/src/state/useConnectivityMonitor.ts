import { useEffect } from 'react';

import { api } from '../api';
import { useServices } from '../native';
import { connectionChanged, selectIsConnected, selectIsServerReachable } from './connectivitySlice';
import { useAppDispatch, useAppSelector } from './hooks';
import { callApi } from './requests';
import { useIsForeground } from './useIsForeground';

const PROBE_INTERVAL_MS = 2000;

/** Tracks the network, and probes an unreachable server until it answers again. */
export function useConnectivityMonitor(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const shouldProbe = useIsForeground() && isConnected && !isServerReachable;

  useEffect(
    () => network.subscribe(hasConnection => dispatch(connectionChanged(hasConnection))),
    [dispatch, network]
  );

  useEffect(() => {
    if (!shouldProbe) return;
    // The outcome is ignored here, because the API client records reachability for every request.
    const probeServer = () => dispatch(callApi(api.endpoints.getHealth, undefined)).catch(() => {});
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldProbe]);
}
