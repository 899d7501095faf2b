import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '../api';
import { Button, TextField } from '../design';
import { useErrorMessage } from '../i18n';
import { useAppDispatch, useAsyncAction } from '../state';
import { requestCode } from './signIn';
import { isPlausibleEmail } from './signInInput';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const { run, isPending, error, clearError } = useAsyncAction();
  const errorMessage = hasErrorCode(error, 'invalid_request')
    ? t('auth.invalidEmail')
    : getErrorMessage(error);

  function handleSubmit(): void {
    run(async () => {
      const email = text.trim();
      if (!isPlausibleEmail(email)) throw new ApiError('invalid_request');
      await dispatch(requestCode(email));
      onCodeSent(email);
    });
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  return (
    <>
      <TextField
        testID="email-input"
        label={t('auth.email')}
        placeholder={t('auth.email')}
        isLabelHidden
        icon={Mail}
        value={text}
        error={error ? errorMessage : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        testID="send-code"
        label={hasErrorCode(error, 'offline') ? t('common.retry') : t('auth.sendCode')}
        isLoading={isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
