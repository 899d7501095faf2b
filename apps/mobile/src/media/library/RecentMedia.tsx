import { StyleSheet, View } from 'react-native';

import { ChipRow, spacing, useTheme } from '../../design';
import { useAppSelector } from '../../state';
import { ItemTile } from './ItemTile';
import { selectItemEntries } from './libraryEntries';

const MAX_TILE_COUNT = 10;
const TILE_SIZE = 98;

export function useHasRecentMedia(): boolean {
  return useAppSelector(state => selectItemEntries(state).length > 0);
}

/** The newest Library items in a row that extends past its parent's screen padding. */
export function RecentMedia() {
  const entries = useAppSelector(selectItemEntries);
  // A tile grows just enough for its title and badge.
  const width = TILE_SIZE * Math.sqrt(Math.max(1, useTheme().fontScale));
  if (entries.length === 0) return null;
  return (
    <View testID="recent-media" style={styles.fullBleed}>
      <ChipRow isScrollable>
        {entries.slice(0, MAX_TILE_COUNT).map(entry => (
          <View key={`${entry.kind}/${entry.row.id}`} style={{ width }}>
            <ItemTile entry={entry} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.screen },
});
