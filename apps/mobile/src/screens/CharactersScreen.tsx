import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CharacterGrid,
  CharacterGridSkeleton,
  CharacterLibrary,
  selectOwnCharacters,
} from '../characters';
import { EmptyState, Header, Screen, SegmentedControl, spacing } from '../design';
import { SyncedListPlaceholder } from '../device';
import type { RootScreenProps } from '../navigation/types';
import { useAppSelector } from '../state';

const TABS = ['library', 'mine'] as const;

export function CharactersScreen({ navigation, route }: RootScreenProps<'Characters'>) {
  const { t } = useTranslation();
  const ownCharacters = useAppSelector(selectOwnCharacters);
  const selectedTab = route.params?.tab ?? 'library';

  const openEditor = () => navigation.navigate('CharacterEditor');
  const openDetail = (characterId: string) =>
    navigation.navigate('CharacterDetail', { characterId });

  function renderContent() {
    if (selectedTab === 'library') return <CharacterLibrary onOpen={openDetail} />;
    if (ownCharacters.length > 0)
      return <CharacterGrid characters={ownCharacters} onOpen={openDetail} />;
    return (
      <EmptyState
        tools={['chat', 'characters', 'image']}
        message={t('characters.emptyMessage')}
        action={{ label: t('characters.newTitle'), onPress: openEditor }}
      />
    );
  }

  return (
    <Screen testID="characters-screen">
      <Header
        title={t('tools.characters')}
        onBack={navigation.goBack}
        action={{
          testID: 'character-create',
          icon: Plus,
          label: t('characters.create'),
          onPress: openEditor,
        }}
      />
      <View style={styles.tabs}>
        <SegmentedControl
          testID="characters-tab"
          options={TABS.map(value => ({ value, label: t(`characters.tabs.${value}`) }))}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      </View>
      <SyncedListPlaceholder skeleton={<CharacterGridSkeleton />}>
        {renderContent()}
      </SyncedListPlaceholder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
