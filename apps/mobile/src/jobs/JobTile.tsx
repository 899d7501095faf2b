import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Job } from '../api';
import { Glow, joinDetails, radii, spacing, Spinner, Text, Touchable, useTheme } from '../design';
import { useFormatters } from '../i18n';
import { JOB_TOOLS } from './jobTools';
import { useElapsedTime } from './useElapsedTime';
import { useOpenJob } from './useOpenJob';

/** The Library's placeholder for an active job. */
export function JobTile({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const elapsedTime = useElapsedTime(job);
  const openJob = useOpenJob();
  const tool = JOB_TOOLS[job.type];
  return (
    <Touchable
      testID="job-tile"
      aria-label={joinDetails(t(`jobs.running.${job.type}`), job.title)}
      style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}
      onPress={() => openJob(job)}
    >
      <Glow color={tool} x={0.2} y={0.1} radiusX={0.9} radiusY={0.9} />
      <Spinner color={tool} />
      <Text variant="caption" color="textSecondary" isTabular isCentered>
        {joinDetails(job.progress !== null && formatPercent(job.progress), elapsedTime)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
});
