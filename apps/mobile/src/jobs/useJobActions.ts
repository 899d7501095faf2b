import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Job } from '../api';
import { useErrorMessage } from '../i18n';
import {
  cancelJob,
  retryJob,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

/** Receives the job that the server answered with. */
type JobCallback = (job: Job) => void;

interface JobActions {
  isDisabled: boolean;
  errorMessage: string | null;
  cancel(onResponse?: JobCallback): void;
  retry(onResponse?: JobCallback): void;
}

export function useJobActions(job: Job): JobActions {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isPending, error } = useAsyncAction();
  // One ID for every attempt, so that a lost response creates no second job.
  const [retryJobId] = useState(() => createUuid());

  return {
    isDisabled: isPending || isOffline,
    errorMessage: error === null ? null : getErrorMessage(error),
    cancel: onResponse => run(() => dispatch(cancelJob(job.id)).then(onResponse)),
    retry: onResponse => run(() => dispatch(retryJob(job.id, retryJobId)).then(onResponse)),
  };
}
