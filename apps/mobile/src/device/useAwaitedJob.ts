import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Job } from '../api';
import {
  jobWaitEnded,
  jobWaitStarted,
  selectJobById,
  useAppDispatch,
  useAppSelector,
} from '../state';
import { useLatest } from './useLatest';

/**
 * Returns the job, and calls `onSuccess` once when it has succeeded and the calling screen is
 * focused. While the screen is focused, the job's outcome shows no toast.
 */
export function useAwaitedJob(
  jobId: string | null,
  onSuccess: (resultId: string, job: Job) => void
): Job | undefined {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const job = useAppSelector(state => selectJobById(state, jobId));
  const onSuccessRef = useLatest(onSuccess);
  const reportedJobId = useRef<string | null>(null);

  useEffect(() => {
    if (!isFocused || jobId === null) return;
    dispatch(jobWaitStarted(jobId));
    return () => void dispatch(jobWaitEnded(jobId));
  }, [dispatch, isFocused, jobId]);

  useEffect(() => {
    if (!isFocused || job?.status !== 'succeeded' || !job.resultId) return;
    if (reportedJobId.current === job.id) return;
    reportedJobId.current = job.id;
    onSuccessRef.current(job.resultId, job);
  }, [isFocused, job, onSuccessRef]);

  return job;
}
