import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Job } from '../api';
import { BottomBar, Button, Card, ErrorState, joinDetails, Notice, spacing, Text } from '../design';
import { useErrorMessage, useFormatters } from '../i18n';
import { isJobActive } from '../state';
import { JobCanvas } from './JobCanvas';
import { useJobActions } from './useJobActions';
import { useJobStatus } from './useJobStatus';
import { useOpenJob } from './useOpenJob';

/** The body of the progress screen: an active job, or the reason that it has no result. */
export function JobProgress({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const replaceWithJob = useOpenJob('replace');
  const status = useJobStatus(job);
  const { formatDuration } = useFormatters();
  const { isDisabled, errorMessage, cancel, retry } = useJobActions(job);
  const hasStopped = job.status === 'failed' || job.status === 'canceled';
  const { prompt, durationSec } = job.input;

  function handleCancelPress() {
    cancel(({ status: finalStatus }) => {
      // A job that succeeded before the request arrived opens its result instead.
      if (finalStatus === 'canceled' && navigation.isFocused()) navigation.goBack();
    });
  }

  function handleRetryPress() {
    retry(newJob => {
      if (navigation.isFocused()) replaceWithJob(newJob);
    });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {hasStopped ? (
          <View>
            <ErrorState
              testID="job-stopped"
              // `JobMonitor` announces the outcome.
              isAnnounced={false}
              message={job.status === 'failed' ? getErrorMessage(job.error) : t('jobs.canceled')}
              // The message for a provider error already states the refund.
              detail={job.error === 'provider_error' ? undefined : t('jobs.notCharged')}
            />
            <Card>
              <Text selectable hasOwnDirection color="textSecondary">
                {prompt ?? job.title}
              </Text>
            </Card>
          </View>
        ) : (
          <>
            <JobCanvas job={job} />
            <View style={styles.texts}>
              <Text testID="job-status" variant="subheading" isCentered isTabular>
                {status}
              </Text>
              <Text variant="secondary" color="textMuted" isCentered numberOfLines={3}>
                {joinDetails(job.title, durationSec !== null && formatDuration(durationSec))}
              </Text>
            </View>
          </>
        )}
      </ScrollView>
      <BottomBar>
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        {isJobActive(job) && (
          <>
            <Text variant="caption" color="textMuted" isCentered style={styles.hint}>
              {t('jobs.canLeave')}
            </Text>
            <Button
              testID="progress-cancel"
              variant="secondary"
              label={t('common.cancel')}
              isDisabled={isDisabled}
              onPress={handleCancelPress}
            />
          </>
        )}
        {job.canRetry && (
          <Button
            testID="progress-retry"
            icon={RotateCcw}
            label={t('common.retry')}
            isDisabled={isDisabled}
            onPress={handleRetryPress}
          />
        )}
        {hasStopped && (
          <Button
            testID="progress-back"
            variant="secondary"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.screen },
  texts: { gap: 2, paddingBottom: spacing.xl },
  hint: { marginBottom: spacing.sm },
});
