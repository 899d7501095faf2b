import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, SkeletonRows, spacing } from '../design';
import { useErrorMessage } from '../i18n';
import {
  selectHasSynced,
  selectSyncErrorCode,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../state';

/** Stands in for a list without rows. `children`, its empty state, shows after the first sync. */
export function SyncedListPlaceholder({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const hasSynced = useAppSelector(selectHasSynced);
  const errorCode = useAppSelector(selectSyncErrorCode);
  if (hasSynced) return children;
  if (errorCode)
    return (
      <ErrorState message={getErrorMessage(errorCode)} onRetry={() => void dispatch(syncNow())} />
    );
  return (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: spacing.screen },
});
