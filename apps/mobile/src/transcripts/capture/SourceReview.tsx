import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api';
import {
  Button,
  Chip,
  joinDetails,
  Notice,
  ProgressBar,
  spacing,
  Text,
  ToolIcon,
} from '../../design';
import { useAudioPlayback } from '../../device';
import { useFormatters } from '../../i18n';
import { useServices } from '../../native';
import { selectIsOffline, selectRemainingQuota, useAppSelector } from '../../state';
import { calculateCostMinutes, findExceededLimit, type AudioSource } from './audioSource';
import { MinutesCard } from './MinutesCard';
import { useTranscriptionUpload } from './useTranscriptionUpload';

interface SourceReviewProps {
  source: AudioSource;
  onSubmitted: (job: Job) => void;
  onClose: () => void;
}

function SourceSummary({ source }: { source: AudioSource }) {
  const { t } = useTranslation();
  const { formatDuration, formatFileSize } = useFormatters();
  const { share } = useServices();
  const playback = useAudioPlayback();
  const { title, file, durationSec } = source;
  const isPlaying = playback.status === 'playing' || playback.status === 'loading';

  function togglePlayback() {
    if (isPlaying) playback.pause();
    else void playback.play(file.uri, playback.positionSec);
  }

  return (
    <View style={styles.summary}>
      <ToolIcon tool="transcribe" size={96} />
      <Text variant="heading" role="heading" numberOfLines={3} isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {joinDetails(
          durationSec !== null && formatDuration(durationSec),
          formatFileSize(file.sizeBytes)
        )}
      </Text>
      <View style={styles.chips}>
        <Chip
          testID="source-play"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('common.pause') : t('common.play')}
          onPress={togglePlayback}
        />
        <Chip icon={Share} label={t('common.share')} onPress={() => void share.shareFile(file)} />
      </View>
      {playback.status === 'failed' && (
        <Notice tone="warning" message={t('transcript.playbackFailed')} />
      )}
    </View>
  );
}

/** States the cost of transcribing `source`, and uploads it once the user agrees. */
export function SourceReview({ source, onSubmitted, onClose }: SourceReviewProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const remainingMinutes =
    useAppSelector(state => selectRemainingQuota(state, 'transcriptionMinute')) ?? 0;
  const upload = useTranscriptionUpload(source, onSubmitted);
  const { durationSec } = upload;
  const exceededLimit = findExceededLimit({ ...source, durationSec });
  const costMinutes = durationSec === null ? undefined : calculateCostMinutes(durationSec);
  const isOverQuota = (costMinutes ?? 1) > remainingMinutes;
  const limitMessages = { size: t('transcribe.tooLarge'), duration: t('errors.audio_too_long') };
  const errorMessage = exceededLimit ? limitMessages[exceededLimit] : upload.errorMessage;

  function renderActions() {
    if (upload.progress !== null) {
      return (
        <>
          <Text variant="secondary" color="textMuted" isCentered>
            {t('transcribe.uploading')}
          </Text>
          <ProgressBar
            label={t('transcribe.uploading')}
            progress={upload.progress}
            color="transcribe"
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={upload.cancelUpload} />
        </>
      );
    }
    const isPartial = isOverQuota && remainingMinutes > 0;
    return (
      <>
        <Button
          testID="transcribe-submit"
          label={
            isPartial
              ? t('transcribe.submitFirst', { count: remainingMinutes })
              : t('transcribe.submit')
          }
          isDisabled={isOffline || exceededLimit !== null}
          onPress={() => void upload.startUpload(isPartial ? remainingMinutes : undefined)}
        />
        <Button
          testID="transcribe-later"
          variant="secondary"
          label={source.audioRecordingId ? t('transcribe.later') : t('common.cancel')}
          onPress={onClose}
        />
      </>
    );
  }

  return (
    <>
      <SourceSummary source={source} />
      {errorMessage && <Notice testID="transcribe-error" tone="danger" message={errorMessage} />}
      {!exceededLimit && <MinutesCard costMinutes={costMinutes} />}
      <View style={styles.actions}>{renderActions()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  actions: { gap: spacing.md },
});
