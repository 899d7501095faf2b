import { createSelector } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, spacing } from '../design';
import { SyncedListPlaceholder } from '../device';
import {
  selectDocuments,
  selectDocumentUploads,
  syncNow,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';
import { DocumentCard } from './DocumentCard';
import { UploadCard } from './UploadCard';

const selectListItems = createSelector(
  [selectDocumentUploads, selectDocuments],
  (uploads, documents) => [
    ...Object.values(uploads)
      .filter(upload => !documents.some(({ id }) => id === upload.id))
      .reverse(),
    ...documents,
  ]
);

/** `onRetry` receives the ID of the job that a retry starts. */
export function DocumentList({ onRetry }: { onRetry: (jobId: string) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectListItems);
  const { run, isPending } = useAsyncAction();
  const refresh = () => run(() => dispatch(syncNow()));
  if (items.length === 0) {
    return (
      <SyncedListPlaceholder>
        <EmptyState
          testID="documents-empty"
          tools={['chat', 'pdf', 'transcribe']}
          message={t('documents.empty')}
          detail={t('chat.sourceHint.document')}
        />
      </SyncedListPlaceholder>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        // The key keeps a card's open menu or error from being recycled for another file.
        <View key={item.id} style={styles.item}>
          {'file' in item ? (
            <UploadCard upload={item} onRetry={onRetry} />
          ) : (
            <DocumentCard document={item} onRetry={onRetry} />
          )}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isPending}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.screen, paddingVertical: 5 },
});
