import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AvatarField,
  CharacterFields,
  DeleteCharacterButton,
  useAvatarPicker,
  useCharacterEditor,
} from '../characters';
import { FormScrollView, Header, Notice, Screen } from '../design';
import { DiscardChangesDialog } from '../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../navigation/types';
import { selectCharacterById, selectIsOffline, useAppSelector } from '../state';

export function CharacterEditorScreen({ navigation, route }: RootScreenProps<'CharacterEditor'>) {
  const { t } = useTranslation();
  const { characterId, avatarMediaId } = route.params ?? {};
  const isOffline = useAppSelector(selectIsOffline);
  const character = useAppSelector(state => selectCharacterById(state, characterId));
  const editor = useCharacterEditor(character);
  const avatarPicker = useAvatarPicker(avatar => editor.updateForm({ avatar }), avatarMediaId);
  const isFinished = editor.status === 'finished';

  useEffect(() => {
    if (!isFinished) return;
    // A chat's header leads here through the character's detail, and that chat stays open.
    if (characterId && navigation.getState().routes.at(-3)?.name === 'Chat') navigation.pop(2);
    else navigation.popTo('Characters', { tab: 'mine' });
  }, [characterId, isFinished, navigation]);

  return (
    <Screen testID="character-editor-screen">
      <Header
        title={characterId ? t('characters.editTitle') : t('characters.newTitle')}
        onBack={navigation.goBack}
        action={{
          testID: 'character-save',
          label: t('common.save'),
          isLoading: editor.status === 'submitting',
          isDisabled: isOffline || avatarPicker.isBusy,
          onPress: () => void editor.saveForm(),
        }}
      />
      <FormScrollView>
        {editor.errorMessage && (
          <Notice testID="character-error" tone="danger" message={editor.errorMessage} />
        )}
        <AvatarField form={editor.form} picker={avatarPicker} />
        <CharacterFields editor={editor} />
        {characterId && (
          <DeleteCharacterButton
            isDisabled={isOffline || editor.status !== 'editing'}
            onConfirm={() => void editor.removeCharacter()}
          />
        )}
      </FormScrollView>
      <DiscardChangesDialog hasChanges={editor.hasChanges && !isFinished} />
    </Screen>
  );
}
