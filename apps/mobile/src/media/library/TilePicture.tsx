import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  Icon,
  Text,
  toolIcons,
  useHasLargeText,
  useTheme,
  type ToolName,
} from '../../design';
import { MediaThumbnail } from '../../device';
import { useFormatters } from '../../i18n';
import { useServices } from '../../native';
import type { ItemEntry } from './libraryEntries';

function TitleCard({ tool, title }: { tool: ToolName; title: string }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.card,
        { backgroundColor: applyOpacity(colors[tool]) },
      ]}
    >
      <Icon icon={toolIcons[tool]} size={18} color={tool} />
      <Text variant="caption" font="semibold" numberOfLines={hasLargeText ? 1 : 2} hasOwnDirection>
        {title}
      </Text>
    </View>
  );
}

/** Fills a tile with an item's thumbnail, or with its title when it has no picture. */
export function TilePicture({ entry }: { entry: ItemEntry }) {
  const { files } = useServices();
  const { formatDate } = useFormatters();
  if (entry.kind === 'media') return <MediaThumbnail item={entry.row} />;
  if (entry.kind === 'transcript') return <TitleCard tool="transcribe" title={entry.row.title} />;

  const { id, thumbnail, createdAt } = entry.row;
  if (thumbnail === null) return <TitleCard tool="recorder" title={formatDate(createdAt)} />;
  return (
    <Image
      source={{ uri: files.resolveFile(thumbnail).uri }}
      recyclingKey={id}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 8 },
});
