import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../api';
import { IconButton, ListRow, ProgressBar, spacing, Text } from '../design';
import { isJobActive } from '../state';
import { JobPicture } from './JobPicture';
import { JOB_TOOLS } from './jobTools';
import { useJobActions } from './useJobActions';
import { useJobStatus } from './useJobStatus';

interface JobRowProps {
  job: Job;
  onPress: () => void;
}

export function JobRow({ job, onPress }: JobRowProps) {
  const { t } = useTranslation();
  const status = useJobStatus(job);
  const { isDisabled, errorMessage, cancel, retry } = useJobActions(job);
  const isActive = isJobActive(job);
  const actionProps = isActive
    ? { testID: 'job-cancel', icon: X, label: t('common.cancel'), onPress: () => cancel() }
    : { testID: 'job-retry', icon: RotateCcw, label: t('common.retry'), onPress: () => retry() };
  const action = (isActive || job.canRetry) && (
    <IconButton fill="surfaceRaised" isDisabled={isDisabled} {...actionProps} />
  );
  return (
    <View>
      <ListRow
        testID={`job-${job.status}`}
        title={job.title}
        subtitle={status}
        numberOfLines={1}
        subtitleLineCount={3}
        leading={<JobPicture job={job} />}
        hasChevron={!action}
        trailing={action}
        onPress={onPress}
      />
      {isActive && job.progress !== null && (
        <ProgressBar
          progress={job.progress}
          color={JOB_TOOLS[job.type]}
          label={job.title}
          style={styles.progress}
        />
      )}
      {errorMessage !== null && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.sm },
});
