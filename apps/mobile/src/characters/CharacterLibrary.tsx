import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, spacing } from '../design';
import { useAppSelector } from '../state';
import { CharacterGrid } from './CharacterGrid';
import { selectLibraryCharacters } from './selectors';

const CATEGORY_FILTERS = ['all', 'study', 'writing', 'work', 'life', 'fun'] as const;

/** The built-in characters, filtered by category. */
export function CharacterLibrary({ onOpen }: { onOpen: (characterId: string) => void }) {
  const { t } = useTranslation();
  const characters = useAppSelector(selectLibraryCharacters);
  const [selectedFilter, setSelectedFilter] = useState<(typeof CATEGORY_FILTERS)[number]>('all');
  const visibleCharacters = characters.filter(
    ({ category }) => selectedFilter === 'all' || category === selectedFilter
  );
  return (
    <>
      <View style={styles.filters}>
        <ChipRow isScrollable>
          {CATEGORY_FILTERS.map(filter => (
            <Chip
              key={filter}
              testID={`category-${filter}`}
              label={t(`characters.categories.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      <CharacterGrid key={selectedFilter} characters={visibleCharacters} onOpen={onOpen} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.sm },
});
