import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../design';
import { selectActiveJobs, useAppSelector } from '../state';
import { JobRow } from './JobRow';
import { useOpenJob } from './useOpenJob';

/** Home's list of queued and running jobs. It renders nothing when there are none. */
export function ActiveJobs() {
  const { t } = useTranslation();
  const jobs = useAppSelector(selectActiveJobs);
  const openJob = useOpenJob();
  if (jobs.length === 0) return null;
  return (
    <View testID="active-jobs">
      <Text role="heading" variant="subheading">
        {t('jobs.inProgress')}
      </Text>
      {jobs.map(job => (
        <JobRow key={job.id} job={job} onPress={() => openJob(job)} />
      ))}
    </View>
  );
}
