import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_PROMPT_CODE_POINTS } from '../../api';
import { TextField, useIsShort } from '../../design';
import { isTooLong } from '../../i18n';
import {
  generationDraftChanged,
  selectGenerationDrafts,
  useAppDispatch,
  useAppSelector,
  type GenerationTool,
} from '../../state';

interface PromptFieldProps {
  tool: GenerationTool;
  label: string;
  /** Shows the error for an empty prompt. */
  isRequired: boolean;
  footer?: ReactNode;
}

export function PromptField({ tool, label, isRequired, footer }: PromptFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(state => selectGenerationDrafts(state)[tool].prompt);
  const max = MAX_PROMPT_CODE_POINTS[tool];
  const emptyError = isRequired && prompt.trim() === '' ? t('create.promptRequired') : null;
  const inputRef = useRef<TextInput>(null);

  // Generate is at the end of a short window's form. The focus scrolls back to the error.
  const shouldFocus = useIsShort() && emptyError !== null;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <TextField
      ref={inputRef}
      testID="create-prompt"
      label={label}
      placeholder={label}
      isLabelHidden
      multiline
      value={prompt}
      maxCodePoints={max}
      error={isTooLong(prompt, max) ? t('common.tooLong', { max }) : emptyError}
      footer={footer}
      onChangeText={text => dispatch(generationDraftChanged({ [tool]: { prompt: text } }))}
    />
  );
}
