import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The jobs whose outcome a visible screen presents, so that no toast repeats it. */
export const awaitedJobsSlice = createSlice({
  name: 'awaitedJobs',
  initialState: [] as string[],
  reducers: {
    jobWaitStarted: (jobIds, { payload }: PayloadAction<string>) => [...jobIds, payload],
    jobWaitEnded: (jobIds, { payload }: PayloadAction<string>) =>
      jobIds.filter(id => id !== payload),
  },
  selectors: {
    selectAwaitedJobIds: jobIds => jobIds,
  },
});

export const { jobWaitStarted, jobWaitEnded } = awaitedJobsSlice.actions;
export const { selectAwaitedJobIds } = awaitedJobsSlice.selectors;
