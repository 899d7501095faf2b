import { useEffect } from 'react';

import {
  pollJob,
  selectActiveJobs,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
  useIsForeground,
  type AppThunk,
} from '../state';

export const POLL_INTERVAL_MS = 3000;

function pollActiveJobs(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(selectActiveJobs(getState()).map(job => dispatch(pollJob(job.id))));
}

/** Polls every active job, those restored at launch included, while the app is visible and online. */
export function useJobPolling(): void {
  const dispatch = useAppDispatch();
  const hasPollableJob = useAppSelector(
    state => selectActiveJobs(state).length > 0 && !selectIsOffline(state)
  );
  const shouldPoll = useIsForeground() && hasPollableJob;

  useEffect(() => {
    if (!shouldPoll) return;
    let isPolling = false;
    const timer = setInterval(async () => {
      if (isPolling) return;
      isPolling = true;
      await dispatch(pollActiveJobs());
      isPolling = false;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldPoll]);
}
