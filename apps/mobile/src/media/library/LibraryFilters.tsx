import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../design';
import type { LibraryFilter } from './libraryEntries';

const FILTERS: LibraryFilter[] = ['all', 'image', 'video', 'song', 'recording', 'transcript'];

interface LibraryFiltersProps {
  value: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilters({ value, onChange }: LibraryFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      {FILTERS.map(filter => (
        <Chip
          key={filter}
          testID={`filter-${filter}`}
          label={t(`library.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
