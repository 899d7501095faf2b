import { createSelector } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, SkeletonRows, spacing } from '../design';
import { useErrorMessage } from '../i18n';
import {
  selectDocuments,
  selectDocumentUploads,
  selectHasSynced,
  selectSyncErrorCode,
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

function ListPlaceholder({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const hasSynced = useAppSelector(selectHasSynced);
  const errorCode = useAppSelector(selectSyncErrorCode);
  if (hasSynced) {
    return (
      <EmptyState
        testID="documents-empty"
        tools={['chat', 'pdf', 'transcribe']}
        message={t('documents.empty')}
        detail={t('chat.sourceHint.document')}
      />
    );
  }
  if (errorCode) return <ErrorState message={getErrorMessage(errorCode)} onRetry={onRetry} />;
  return (
    <View style={styles.placeholder}>
      <SkeletonRows />
    </View>
  );
}

/** `onRetry` receives the ID of the job that a retry starts. */
export function DocumentList({ onRetry }: { onRetry: (jobId: string) => void }) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectListItems);
  const { run, isPending } = useAsyncAction();
  const refresh = () => run(() => dispatch(syncNow()));
  if (items.length === 0) return <ListPlaceholder onRetry={refresh} />;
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
  placeholder: { flex: 1, paddingHorizontal: spacing.screen },
});
