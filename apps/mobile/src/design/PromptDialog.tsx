import { useState } from 'react';

import { countCodePoints } from '../i18n';
import { Dialog, type DialogProps } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface PromptDialogProps
  extends
    Omit<DialogProps, 'confirmButton' | 'children'>,
    Pick<
      TextFieldProps,
      'label' | 'placeholder' | 'maxCodePoints' | 'autoCapitalize' | 'inputMode' | 'error'
    > {
  initialValue?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** An extra condition on the trimmed text, which must also be non-empty and within the limit. */
  validate?: (text: string) => boolean;
  /** Receives the trimmed text. The dialog stays open, so a failed request loses no input. */
  onSubmit: (text: string) => void;
}

export function PromptDialog({
  label,
  placeholder,
  maxCodePoints,
  autoCapitalize,
  inputMode,
  error,
  initialValue = '',
  confirmLabel,
  isDestructive,
  isLoading,
  validate = () => true,
  onSubmit,
  onClosed,
  testID = 'dialog',
  ...props
}: PromptDialogProps) {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? initialValue;
  const trimmedText = text.trim();
  const isValid =
    trimmedText !== '' &&
    countCodePoints(trimmedText) <= (maxCodePoints ?? Infinity) &&
    validate(trimmedText);

  function handleSubmit() {
    if (isValid && !isLoading) {
      onSubmit(trimmedText);
    }
  }

  function handleClosed() {
    setEditedText(null);
    onClosed?.();
  }

  return (
    <Dialog
      {...props}
      testID={testID}
      onClosed={handleClosed}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        isDisabled: !isValid,
        isLoading,
        onPress: handleSubmit,
      }}
    >
      <TextField
        testID={`${testID}-input`}
        label={label}
        placeholder={placeholder}
        maxCodePoints={maxCodePoints}
        autoCapitalize={autoCapitalize}
        inputMode={inputMode}
        error={error}
        value={text}
        autoFocus
        onChangeText={setEditedText}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}
