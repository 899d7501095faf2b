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

interface SyncedListPlaceholderProps {
  /** Replaces the default rows while the first sync runs. */
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Shows the progress or the failure of the first sync, and `children` once it has finished. */
export function SyncedListPlaceholder({ skeleton, children }: SyncedListPlaceholderProps) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const hasSynced = useAppSelector(selectHasSynced);
  const errorCode = useAppSelector(selectSyncErrorCode);
  if (hasSynced) return children;
  if (errorCode)
    return (
      <ErrorState message={getErrorMessage(errorCode)} onRetry={() => void dispatch(syncNow())} />
    );
  if (skeleton) return skeleton;
  return (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: spacing.screen },
});
