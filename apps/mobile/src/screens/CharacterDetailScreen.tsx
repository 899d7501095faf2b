import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterProfile } from '../characters';
import { BottomBar, Button, EmptyState, Glow, Header, Screen } from '../design';
import type { RootScreenProps } from '../navigation/types';
import { selectCharacterById, useAppSelector } from '../state';

export function CharacterDetailScreen({ navigation, route }: RootScreenProps<'CharacterDetail'>) {
  const { t } = useTranslation();
  const { characterId } = route.params;
  const character = useAppSelector(state => selectCharacterById(state, characterId));
  const isDeleted = useAppSelector(state => characterId in state.characters.deletedRevisions);
  const isFocused = useIsFocused();
  const openChat = (draft?: string) => navigation.navigate('Chat', { characterId, draft });

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen testID="character-detail-screen" backdrop={<Glow color="chat" y={0.18} />}>
      <Header
        title={t('characters.detailTitle')}
        onBack={navigation.goBack}
        action={
          character?.isBuiltIn === false
            ? {
                testID: 'character-edit',
                variant: 'tonal',
                icon: Pencil,
                label: t('common.edit'),
                onPress: () => navigation.navigate('CharacterEditor', { characterId }),
              }
            : undefined
        }
      />
      {character ? (
        <>
          <CharacterProfile character={character} onSuggestionPress={openChat} />
          <BottomBar>
            <Button
              testID="character-chat"
              icon={MessageCircle}
              label={t('characters.chat')}
              onPress={() => openChat()}
            />
          </BottomBar>
        </>
      ) : (
        <EmptyState
          tools={['chat', 'characters', 'image']}
          message={t('errors.not_found')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
