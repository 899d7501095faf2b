import { useEffect } from 'react';
import { io } from 'socket.io-client';

import { useServices } from '../native';
import { selectQuota } from './accountSlice';
import { selectIsOffline } from './connectivitySlice';
import { selectActiveJobs } from './entities';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectToken } from './sessionSlice';
import { syncNow } from './sync';
import { useIsForeground } from './useIsForeground';

/** Covers a device clock that is slightly ahead of the server's. */
const QUOTA_RESET_MARGIN_MS = 30_000;

/** Syncs on sign-in, foreground, reconnection and quota reset, and on server events during a job. */
export function useAutomaticSync(): void {
  const { apiUrl } = useServices().config;
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOffline = useAppSelector(selectIsOffline);
  const hasActiveJob = useAppSelector(state => selectActiveJobs(state).length > 0);
  const resetsAt = useAppSelector(state => selectQuota(state)?.resetsAt);
  const canSync = useIsForeground() && token !== null && !isOffline;

  useEffect(() => {
    if (canSync) void dispatch(syncNow());
  }, [canSync, dispatch]);

  useEffect(() => {
    if (!canSync || !resetsAt) return;
    const delayMs = Math.max(0, Date.parse(resetsAt) - Date.now()) + QUOTA_RESET_MARGIN_MS;
    const timer = setTimeout(() => void dispatch(syncNow()), delayMs);
    return () => clearTimeout(timer);
  }, [canSync, dispatch, resetsAt]);

  // Each socket holds a server thread, so it is open only while a job can change.
  useEffect(() => {
    if (!canSync || !hasActiveJob) return;
    const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });
    const handleChange = (): void => void dispatch(syncNow());
    // Changes made before the connection opened sent no event to this socket.
    socket.on('connect', handleChange);
    socket.on('changed', handleChange);
    return () => void socket.disconnect();
  }, [apiUrl, canSync, dispatch, hasActiveJob, token]);
}
