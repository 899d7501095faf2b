import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { Character } from '../api';
import { GridCell, radii, Skeleton, spacing, useIsCompact } from '../design';
import { CharacterCard } from './CharacterCard';

const CELL_PADDING = spacing.md / 2;
const SKELETON_CELLS = [0, 1, 2, 3, 4, 5];

interface CharacterGridProps {
  characters: Character[];
  onOpen: (characterId: string) => void;
}

export function CharacterGrid({ characters, onOpen }: CharacterGridProps) {
  const isCompact = useIsCompact();
  return (
    <FlashList
      data={characters}
      numColumns={isCompact ? 1 : 2}
      CellRendererComponent={GridCell}
      keyExtractor={character => character.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <CharacterCard character={item} onPress={() => onOpen(item.id)} />
        </View>
      )}
    />
  );
}

export function CharacterGridSkeleton() {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.content, styles.skeleton]}>
      {SKELETON_CELLS.map(index => (
        <View key={index} style={[styles.skeletonCell, { width: isCompact ? '100%' : '50%' }]}>
          <Skeleton width="100%" height={isCompact ? 88 : 184} radius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingBottom: spacing.lg },
  cell: { flex: 1, padding: CELL_PADDING },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { padding: CELL_PADDING },
});
