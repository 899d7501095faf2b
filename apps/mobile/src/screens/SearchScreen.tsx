import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, Screen, SearchField, spacing } from '../design';
import type { RootScreenProps } from '../navigation/types';
import { MAX_QUERY_LENGTH, SearchResults } from '../search';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Screen testID="search-screen">
      <View style={styles.header}>
        <BackButton onPress={navigation.goBack} />
        <View style={styles.field}>
          <SearchField
            testID="search-input"
            autoFocus
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            placeholder={t('common.search')}
            onChangeText={setText}
          />
        </View>
      </View>
      <SearchResults text={text} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingEnd: spacing.screen,
  },
  field: { flex: 1 },
});
