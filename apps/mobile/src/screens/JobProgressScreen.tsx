import { useTranslation } from 'react-i18next';

import { ErrorState, Header, Screen } from '../design';
import { useAwaitedJob } from '../device';
import { JOB_TOOLS, JobProgress, JobsButton, useOpenJob } from '../jobs';
import type { RootScreenProps } from '../navigation/types';

export function JobProgressScreen({ navigation, route }: RootScreenProps<'JobProgress'>) {
  const { t } = useTranslation();
  const replaceWithJob = useOpenJob('replace');
  const job = useAwaitedJob(route.params.jobId, (_resultId, succeededJob) =>
    replaceWithJob(succeededJob)
  );
  const isResultDeleted = job?.status === 'succeeded' && job.resultId === null;
  return (
    <Screen testID="job-progress-screen">
      <Header
        title={job ? t(`tools.${JOB_TOOLS[job.type]}`) : t('jobs.title')}
        onBack={() => navigation.goBack()}
      >
        <JobsButton openMode="replace" />
      </Header>
      {job && !isResultDeleted ? (
        <JobProgress job={job} />
      ) : (
        <ErrorState message={t('errors.not_found')} />
      )}
    </Screen>
  );
}
