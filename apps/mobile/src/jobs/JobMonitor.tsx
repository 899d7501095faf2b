import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../design';
import { useErrorMessage } from '../i18n';
import { useServices } from '../native';
import { isJobActive, selectAwaitedJobIds, selectJobs, useAppSelector } from '../state';
import { truncateText } from './truncateText';
import { useJobPolling } from './useJobPolling';
import { useOpenJob } from './useOpenJob';

const MAX_TITLE_CODE_POINTS = 50;

/** Polls active jobs and reports each outcome once. It never navigates by itself. */
export function JobMonitor(): null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const openJob = useOpenJob();
  const jobs = useAppSelector(selectJobs);
  const awaitedJobIds = useAppSelector(selectAwaitedJobIds);
  const activeJobIds = useRef(new Set<string>());
  useJobPolling();

  useEffect(() => {
    const finishedJobs = jobs.filter(
      job => activeJobIds.current.has(job.id) && (job.status === 'failed' || job.resultId !== null)
    );
    activeJobIds.current = new Set(jobs.filter(isJobActive).map(job => job.id));

    for (const job of finishedJobs) {
      const hasFailed = job.status === 'failed';
      const title = truncateText(job.title.replace(/\s+/g, ' '), MAX_TITLE_CODE_POINTS);
      const message = hasFailed ? getErrorMessage(job.error) : t('jobs.ready', { title });
      haptics.trigger(hasFailed ? 'error' : 'success');
      if (awaitedJobIds.includes(job.id)) AccessibilityInfo.announceForAccessibility(message);
      else showToast({ message, action: { label: t('jobs.view'), onPress: () => openJob(job) } });
    }
  }, [awaitedJobIds, getErrorMessage, haptics, jobs, openJob, showToast, t]);

  return null;
}
