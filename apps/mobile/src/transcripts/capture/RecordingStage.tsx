import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ConfirmDialog,
  IconButton,
  LeftToRightRow,
  radii,
  spacing,
  Text,
  useAnnouncement,
  useTheme,
  Waveform,
} from '../../design';
import type { AudioRecordingControls } from '../../device';
import { useFormatters } from '../../i18n';
import { calculateCostMinutes } from './audioSource';
import { MinutesCard } from './MinutesCard';

const LEVEL_COUNT = 56;

function LevelMeter({
  recording: { level, durationSec, status },
}: {
  recording: AudioRecordingControls;
}) {
  const [levels, setLevels] = useState<number[]>(() => Array(LEVEL_COUNT).fill(0));
  // `durationSec` advances the meter while the level stays the same.
  useEffect(() => setLevels(previous => [...previous.slice(1), level]), [level, durationSec]);
  return (
    <Waveform
      peaks={levels}
      height={128}
      color={status === 'paused' ? 'textMuted' : 'transcribe'}
      style={styles.meter}
    />
  );
}

export function RecordingStage({ recording }: { recording: AudioRecordingControls }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const isPaused = recording.status === 'paused';
  const statusColor = isPaused ? 'textMuted' : 'recorder';
  const statusText = isPaused ? t('transcribe.paused') : t('recorder.recordingTitle');
  useAnnouncement(statusText);

  return (
    <>
      <View style={styles.stage}>
        <View style={[styles.status, { borderColor: colors.border }]}>
          <View style={[styles.dot, { backgroundColor: colors[statusColor] }]} />
          <Text variant="secondary" font="semibold" color={statusColor}>
            {statusText}
          </Text>
        </View>
        <Text
          testID="recording-timer"
          variant="display"
          role="timer"
          maxFontSizeMultiplier={1.2}
          isTabular
        >
          {formatDuration(recording.durationSec)}
        </Text>
        <LevelMeter recording={recording} />
        <Text variant="secondary" color="textMuted" isCentered>
          {t('transcribe.lockHint')}
        </Text>
      </View>
      <MinutesCard costMinutes={calculateCostMinutes(recording.durationSec)} />
      <LeftToRightRow style={styles.controls}>
        <IconButton
          testID="recording-discard"
          icon={Trash}
          label={t('common.discard')}
          fill="surfaceRaised"
          size={56}
          onPress={() => setIsDiscardVisible(true)}
        />
        <IconButton
          testID="recording-stop"
          icon={Square}
          label={t('common.stop')}
          fill="transcribe"
          color="onAccent"
          size={84}
          iconSize={28}
          isFilled
          onPress={() => void recording.stop()}
        />
        <IconButton
          testID="recording-pause"
          icon={isPaused ? Mic : Pause}
          label={isPaused ? t('transcribe.resume') : t('common.pause')}
          fill="surfaceRaised"
          size={56}
          onPress={isPaused ? recording.resume : recording.pause}
        />
      </LeftToRightRow>
      <ConfirmDialog
        isVisible={isDiscardVisible}
        title={t('recorder.discardTitle')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => void recording.discard()}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  meter: { alignSelf: 'stretch', marginVertical: spacing.lg },
  controls: { justifyContent: 'center', gap: spacing.xxl, paddingVertical: spacing.lg },
});
