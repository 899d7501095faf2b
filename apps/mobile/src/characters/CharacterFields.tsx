import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, TextField } from '../design';
import { MAX_LENGTHS, type TextFieldName } from './characterForm';
import { ReplyLanguageField } from './ReplyLanguageField';
import type { CharacterEditor } from './useCharacterEditor';
import { VoiceField } from './VoiceField';

export function CharacterFields({ editor }: { editor: CharacterEditor }) {
  const { t } = useTranslation();
  const { form, updateForm } = editor;

  const getFieldProps = (field: TextFieldName) => ({
    testID: `character-${field}`,
    label: t(`characters.fields.${field}`),
    placeholder: t(`characters.placeholders.${field}`),
    value: form[field],
    maxCodePoints: MAX_LENGTHS[field],
    error: editor.getFieldError(field),
    onChangeText: (text: string) => updateForm({ [field]: text }),
  });

  return (
    <>
      <TextField {...getFieldProps('name')} autoCapitalize="words" />
      <TextField {...getFieldProps('persona')} multiline style={styles.persona} />
      <TextField {...getFieldProps('greeting')} multiline />
      <Card isList>
        <VoiceField value={form.voiceId} onChange={voiceId => updateForm({ voiceId })} />
        <ReplyLanguageField value={form.language} onChange={language => updateForm({ language })} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  persona: { minHeight: 104 },
});
