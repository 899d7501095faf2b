import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScrollView, Header, Screen, Text, TextField } from '../design';
import { isTooLong, useErrorMessage } from '../i18n';
import { DiscardChangesDialog } from '../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../navigation/types';
import {
  selectIsOffline,
  selectUser,
  updateUser,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

const MAX_INSTRUCTIONS_LENGTH = 1500;

export function PersonalInstructionsScreen({
  navigation,
}: RootScreenProps<'PersonalInstructions'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const storedText = useAppSelector(state => selectUser(state)?.personalInstructions ?? '');
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { run, isPending, error } = useAsyncAction();

  const text = editedText ?? storedText;
  const hasChanges = !isSaved && text.trim() !== storedText;
  const exceedsLimit = isTooLong(text, MAX_INSTRUCTIONS_LENGTH);
  const requestError = error ? getErrorMessage(error) : null;

  // Leaves in the render after the save, when the discard dialog no longer blocks it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleSave(): void {
    run(async () => {
      await dispatch(updateUser({ personalInstructions: text.trim() }));
      setIsSaved(true);
    });
  }

  return (
    <Screen testID="instructions-screen">
      <Header
        title={t('settings.instructions.title')}
        onBack={navigation.goBack}
        action={{
          testID: 'instructions-save',
          label: t('common.save'),
          isLoading: isPending,
          isDisabled: !hasChanges || exceedsLimit || isOffline,
          onPress: handleSave,
        }}
      />
      <FormScrollView>
        <Text color="textSecondary">{t('settings.instructions.description')}</Text>
        <TextField
          testID="instructions-input"
          label={t('settings.instructions.title')}
          placeholder={t('settings.instructions.placeholder')}
          isLabelHidden
          multiline
          value={text}
          maxCodePoints={MAX_INSTRUCTIONS_LENGTH}
          error={
            exceedsLimit ? t('common.tooLong', { max: MAX_INSTRUCTIONS_LENGTH }) : requestError
          }
          style={styles.input}
          onChangeText={setEditedText}
        />
      </FormScrollView>
      <DiscardChangesDialog hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
