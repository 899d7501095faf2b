import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../api';
import { Card, joinDetails, radii, spacing, Text } from '../../design';
import { MediaThumbnail } from '../../device';
import { useFormatters } from '../../i18n';
import { Lyrics } from './Lyrics';
import { SongPlayer } from './SongPlayer';

export function SongView({ song }: { song: MediaItem }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.cover}>
        <MediaThumbnail item={song} />
      </View>
      <View>
        <Text testID="song-title" role="heading" variant="heading" isCentered>
          {song.title}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered>
          {joinDetails(
            song.genre && t(`create.genres.${song.genre}`),
            !song.lyrics && t('create.instrumental'),
            formatDuration(Math.round(song.durationSec ?? 0))
          )}
        </Text>
      </View>
      <SongPlayer song={song} />
      {song.lyrics ? (
        <Lyrics lyrics={song.lyrics} />
      ) : (
        <Card>
          <Text selectable color="textSecondary">
            {song.prompt}
          </Text>
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  cover: {
    alignSelf: 'center',
    width: 196,
    height: 196,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
