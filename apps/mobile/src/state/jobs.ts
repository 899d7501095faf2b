import { api, hasErrorCode, type CreateJobApiArg, type Job } from '../api';
import { changesReceived } from './changes';
import { isJobActive } from './entities';
import { callApi } from './requests';
import { syncNow } from './sync';
import type { AppThunk } from './thunk';

/** Stores the job that `request` answers with, then syncs the quota that it changed. */
export function mutateJob(request: AppThunk<Promise<Job>>): AppThunk<Promise<Job>> {
  return async dispatch => {
    const job = await dispatch(request);
    dispatch(changesReceived({ jobs: [job] }));
    void dispatch(syncNow());
    return job;
  };
}

export function submitJob(request: CreateJobApiArg): AppThunk<Promise<Job>> {
  return mutateJob(callApi(api.endpoints.createJob, request));
}

export function cancelJob(jobId: string): AppThunk<Promise<Job>> {
  return mutateJob(callApi(api.endpoints.cancelJob, jobId));
}

/** Resolves to the new job. */
export function retryJob(failedJobId: string, newJobId: string): AppThunk<Promise<Job>> {
  return mutateJob(
    callApi(api.endpoints.retryJob, { id: failedJobId, retryJobRequest: { id: newJobId } })
  );
}

/** Polls one job. It never rejects, because the next poll repeats the request. */
export function pollJob(jobId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const job = await dispatch(callApi(api.endpoints.getJob, jobId));
      // A finished job is stored by the sync, together with its result and the quota.
      if (isJobActive(job)) dispatch(changesReceived({ jobs: [job] }));
      else await dispatch(syncNow());
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) await dispatch(syncNow());
    }
  };
}
