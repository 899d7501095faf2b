import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api';
import { ErrorState, Skeleton, spacing } from '../../design';
import { useErrorMessage } from '../../i18n';
import {
  selectHasSynced,
  selectSyncErrorCode,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../state';
import { ItemTile } from './ItemTile';
import { LibraryEmptyState } from './LibraryEmptyState';
import { selectLibraryEntries, type LibraryFilter } from './libraryEntries';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;
const SKELETON_CELL_COUNT = 12;

function GridSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      testID="library-skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.content, styles.skeleton]}
    >
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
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
  const getErrorMessage = useErrorMessage();
  const entries = useAppSelector(state => selectLibraryEntries(state, filter));
  const hasSynced = useAppSelector(selectHasSynced);
  const syncErrorCode = useAppSelector(selectSyncErrorCode);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  if (entries.length === 0) {
    if (hasSynced) return <LibraryEmptyState filter={filter} />;
    if (syncErrorCode === null || isRefreshing) return <GridSkeleton />;
    return <ErrorState message={getErrorMessage(syncErrorCode)} onRetry={handleRefresh} />;
  }
  return (
    <FlashList
      // A new filter starts at the top.
      key={filter}
      testID="library-grid"
      data={entries}
      numColumns={COLUMN_COUNT}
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
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingVertical: spacing.sm },
  cell: { padding: CELL_PADDING },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.3%', aspectRatio: 1 },
});
