import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet, useDeferredAction } from '../design';
import { isJobActive, selectJobs, useAppSelector } from '../state';
import { JobRow } from './JobRow';
import { useOpenJob, type OpenMode } from './useOpenJob';

const MAX_FINISHED_JOB_COUNT = 15;

const selectListedJobs = createSelector([selectJobs], jobs => {
  // A job whose result was deleted has nothing left to show.
  const finishedJobs = jobs.filter(
    job => !isJobActive(job) && (job.status !== 'succeeded' || job.resultId !== null)
  );
  return [...jobs.filter(isJobActive), ...finishedJobs.slice(0, MAX_FINISHED_JOB_COUNT)];
});

interface JobsSheetProps {
  isVisible: boolean;
  onClose: () => void;
  openMode?: OpenMode;
}

export function JobsSheet({ openMode, ...visibility }: JobsSheetProps) {
  const { t } = useTranslation();
  const jobs = useAppSelector(selectListedJobs);
  const openJob = useOpenJob(openMode);
  const { modalProps, closeAndRun } = useDeferredAction(visibility);
  return (
    <Sheet testID="jobs-sheet" title={t('jobs.title')} {...modalProps}>
      {jobs.length === 0 && (
        <EmptyState tools={['video', 'image', 'music']} message={t('jobs.empty')} />
      )}
      {jobs.map(job => (
        <JobRow key={job.id} job={job} onPress={() => closeAndRun(() => openJob(job))} />
      ))}
    </Sheet>
  );
}
