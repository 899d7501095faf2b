import { useEffect } from 'react';

import { api } from '../api';
import { useServices } from '../native';
import { connectionChanged, selectIsConnected, selectIsServerReachable } from './connectivitySlice';
import { useAppDispatch, useAppSelector } from './hooks';

const PROBE_INTERVAL_MS = 3000;

/** Tracks the network, and probes an unreachable server until it answers again. */
export function useConnectivityMonitor(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const isServerReachable = useAppSelector(selectIsServerReachable);

  useEffect(
    () => network.subscribe(hasConnection => dispatch(connectionChanged(hasConnection))),
    [dispatch, network]
  );

  // The result is unused: the API client records reachability for every response.
  api.useGetHealthQuery(undefined, {
    skip: !isConnected || isServerReachable,
    pollingInterval: PROBE_INTERVAL_MS,
  });
}
