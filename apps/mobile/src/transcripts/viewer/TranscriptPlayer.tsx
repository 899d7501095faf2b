import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_WAVEFORM_LEVEL, type Transcript } from '../../api';
import { Card, IconButton, LeftToRightRow, spacing, Text, Touchable, Waveform } from '../../design';
import type { RemotePlayback } from '../../device';
import { useFormatters } from '../../i18n';

const MIN_RATE = 0.5;
const MAX_RATE = 2;
const RATE_STEP = 0.5;

interface TranscriptPlayerProps {
  transcript: Transcript;
  playback: RemotePlayback;
}

export function TranscriptPlayer({
  transcript: { waveform, durationSec },
  playback,
}: TranscriptPlayerProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { isPlaying, positionSec, rate } = playback;
  const peaks = useMemo(() => waveform.map(level => level / MAX_WAVEFORM_LEVEL), [waveform]);
  const rateText = `${formatNumber(rate)}×`;
  return (
    <Card style={styles.card}>
      <LeftToRightRow style={styles.row}>
        <IconButton
          testID="transcript-play"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('common.pause') : t('common.play')}
          fill="transcribe"
          color="onAccent"
          size={44}
          isFilled
          onPress={playback.togglePlayback}
        />
        <Waveform
          label={t('media.position')}
          color="transcribe"
          peaks={peaks}
          progress={positionSec / durationSec}
          style={styles.waveform}
          onSeek={progress => playback.seekTo(progress * durationSec)}
        />
        <Text testID="transcript-position" variant="caption" color="textMuted" isTabular>
          {formatDuration(positionSec)}
        </Text>
        <Touchable
          testID="transcript-rate"
          style={styles.rate}
          aria-label={t('transcript.speed', { rate: rateText })}
          onPress={() => playback.setRate(rate < MAX_RATE ? rate + RATE_STEP : MIN_RATE)}
        >
          <Text variant="secondary" font="bold" isCentered>
            {rateText}
          </Text>
        </Touchable>
      </LeftToRightRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: spacing.sm, paddingVertical: spacing.md },
  row: { gap: spacing.sm },
  waveform: { flex: 1 },
  rate: { justifyContent: 'center' },
});
