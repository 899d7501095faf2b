import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, spacing } from '../../design';

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      testID="thread-skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      <Skeleton width="60%" height={44} radius={radii.card} style={styles.question} />
      <Skeleton />
      <Skeleton width="92%" />
      <Skeleton width="96%" />
      <Skeleton width="45%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  question: { alignSelf: 'flex-end', marginBottom: spacing.sm },
});
