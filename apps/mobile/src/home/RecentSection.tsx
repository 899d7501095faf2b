import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SkeletonRows, Text } from '../design';
import { SyncedListPlaceholder } from '../device';

interface RecentSectionProps {
  isEmpty: boolean;
  onSeeAll: () => void;
  children: ReactNode;
}

/** Frames the user's latest results, or shows why there are none. */
export function RecentSection({ isEmpty, onSeeAll, children }: RecentSectionProps) {
  const { t } = useTranslation();

  if (!isEmpty) {
    return (
      <View testID="home-recent">
        <View style={styles.header}>
          <Text role="heading" variant="subheading" style={styles.title}>
            {t('home.recent')}
          </Text>
          <Button
            testID="home-see-all"
            variant="text"
            size="small"
            label={t('common.seeAll')}
            onPress={onSeeAll}
          />
        </View>
        {children}
      </View>
    );
  }
  return (
    <SyncedListPlaceholder skeleton={<SkeletonRows rowCount={2} />}>
      <EmptyState testID="home-empty" message={t('home.empty')} />
    </SyncedListPlaceholder>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -8 },
  title: { flexGrow: 1, maxWidth: '100%' },
});
