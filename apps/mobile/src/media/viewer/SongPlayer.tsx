import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_WAVEFORM_LEVEL, type MediaItem } from '../../api';
import { IconButton, LeftToRightRow, spacing, Text, Waveform } from '../../design';
import { LoadFailureNotice, useMediaUrlRefresh, useRemotePlayback } from '../../device';
import { useFormatters } from '../../i18n';

const SKIP_SEC = 10;

export function SongPlayer({ song }: { song: MediaItem }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const urlRefresh = useMediaUrlRefresh(song.id);
  const durationSec = song.durationSec ?? 0;
  const { isPlaying, positionSec, togglePlayback, seekTo } = useRemotePlayback(
    song.remoteUrl,
    durationSec,
    urlRefresh
  );
  const peaks = useMemo(
    () => (song.waveform ?? []).map(level => level / MAX_WAVEFORM_LEVEL),
    [song.waveform]
  );
  const remainingTime = `−${formatDuration(Math.round(durationSec) - Math.floor(positionSec))}`;
  return (
    <View style={styles.player}>
      <View>
        <Waveform
          testID="song-waveform"
          label={t('media.position')}
          color="music"
          peaks={peaks}
          progress={durationSec > 0 ? positionSec / durationSec : 0}
          onSeek={progress => seekTo(progress * durationSec)}
        />
        <LeftToRightRow style={styles.times}>
          <Text testID="song-position" variant="caption" color="textMuted" isTabular>
            {formatDuration(positionSec)}
          </Text>
          <Text variant="caption" color="textMuted" isTabular style={styles.remainingTime}>
            {remainingTime}
          </Text>
        </LeftToRightRow>
      </View>
      <LeftToRightRow style={styles.controls}>
        <IconButton
          testID="song-rewind"
          icon={RotateCcw}
          iconSize={24}
          label={t('media.rewind')}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <IconButton
          testID="song-toggle"
          icon={isPlaying ? Pause : Play}
          isFilled
          fill="music"
          color="onAccent"
          size={64}
          iconSize={26}
          label={isPlaying ? t('common.pause') : t('common.play')}
          onPress={togglePlayback}
        />
        <IconButton
          testID="song-forward"
          icon={RotateCw}
          iconSize={24}
          label={t('media.forward')}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
      </LeftToRightRow>
      <LoadFailureNotice urlRefresh={urlRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  times: { justifyContent: 'space-between' },
  remainingTime: { writingDirection: 'ltr' },
  controls: { justifyContent: 'center', gap: spacing.xl },
});
