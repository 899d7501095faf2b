import { useTranslation } from 'react-i18next';

import type { Job } from '../api';
import { joinDetails } from '../design';
import { useElapsedTime } from './useElapsedTime';

/** Returns one line with the job's status and its elapsed time or refund. */
export function useJobStatus(job: Job): string {
  const { t } = useTranslation();
  const elapsedTime = useElapsedTime(job);
  switch (job.status) {
    case 'queued':
      return joinDetails(t('jobs.queued'), elapsedTime);
    case 'running':
      return joinDetails(t(`jobs.running.${job.type}`), elapsedTime);
    case 'succeeded':
      return t('jobs.doneIn', { duration: elapsedTime });
    case 'failed':
    case 'canceled':
      return joinDetails(t(`jobs.${job.status}`), t('jobs.notCharged'));
  }
}
