import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api';
import { GridCell, Skeleton, spacing, useHasLargeText } from '../../design';
import { SyncedListPlaceholder } from '../../device';
import { syncNow, useAppDispatch, useAppSelector, useAsyncAction } from '../../state';
import { ItemTile } from './ItemTile';
import { LibraryEmptyState } from './LibraryEmptyState';
import { selectLibraryEntries, type LibraryFilter } from './libraryEntries';

const CELL_PADDING = 3;
const SKELETON_CELL_COUNT = 12;

function GridSkeleton({ columnCount }: { columnCount: number }) {
  const { t } = useTranslation();
  // Rounding up would wrap the last cell of a row.
  const width = `${99.9 / columnCount}%` as const;
  return (
    <View
      testID="library-skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.content, styles.skeleton]}
    >
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell, { width }]}>
          <Skeleton height="100%" />
        </View>
      ))}
    </View>
  );
}

interface LibraryGridProps {
  filter: LibraryFilter;
  renderJob: (job: Job) => ReactNode;
}

export function LibraryGrid({ filter, renderJob }: LibraryGridProps) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => selectLibraryEntries(state, filter));
  const refresh = useAsyncAction();
  const columnCount = useHasLargeText() ? 2 : 3;

  if (entries.length === 0) {
    return (
      <SyncedListPlaceholder skeleton={<GridSkeleton columnCount={columnCount} />}>
        <LibraryEmptyState filter={filter} />
      </SyncedListPlaceholder>
    );
  }
  return (
    <FlashList
      // A new filter starts at the top.
      key={filter}
      testID="library-grid"
      data={entries}
      numColumns={columnCount}
      CellRendererComponent={GridCell}
      keyExtractor={entry => `${entry.kind}/${entry.row.id}`}
      getItemType={entry => entry.kind}
      renderItem={({ item: entry }) => (
        <View style={styles.cell}>
          {entry.kind === 'job' ? renderJob(entry.row) : <ItemTile entry={entry} />}
        </View>
      )}
      // The default keeps the old first row in place, which hides new items above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.run(() => dispatch(syncNow()))}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingVertical: spacing.sm },
  cell: { padding: CELL_PADDING },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { aspectRatio: 1 },
});
