import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  joinDetails,
  radii,
  toolIcons,
  Touchable,
  useTheme,
  type IconComponent,
} from '../../design';
import { useFormatters } from '../../i18n';
import type { ItemEntry, LibraryType } from './libraryEntries';
import { TilePicture } from './TilePicture';

const BADGE_ICONS: Partial<Record<LibraryType, IconComponent>> = {
  video: Play,
  song: toolIcons.music,
  recording: toolIcons.recorder,
};

function getTitle(entry: ItemEntry): string | null {
  if (entry.kind === 'recording') return null;
  return entry.kind === 'media' ? (entry.row.title ?? entry.row.prompt) : entry.row.title;
}

/** A square tile that opens a finished item. It is as wide as its parent. */
export const ItemTile = memo(function ItemTile({ entry }: { entry: ItemEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const { id, durationSec } = entry.row;
  const duration = durationSec === null ? null : formatDuration(Math.round(durationSec));

  function handlePress() {
    if (entry.kind === 'transcript') navigation.navigate('Transcript', { transcriptId: id });
    else navigation.navigate('MediaViewer', { mediaId: id });
  }

  return (
    <Touchable
      testID={`tile-${entry.type}`}
      aria-label={joinDetails(t(`media.types.${entry.type}`), getTitle(entry), duration)}
      style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}
      onPress={handlePress}
    >
      <TilePicture entry={entry} />
      {duration !== null && (
        <Badge
          variant="overlay"
          icon={BADGE_ICONS[entry.type]}
          label={duration}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radii.thumbnail, overflow: 'hidden' },
  badge: { position: 'absolute', start: 6, bottom: 6 },
});
