import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api';
import { Button, ErrorText } from '../design';
import { useErrorMessage } from '../i18n';
import { useAppDispatch, useAsyncAction } from '../state';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { verifyCode } from './signIn';
import { CODE_LENGTH } from './signInInput';

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const { run, isPending, error, clearError } = useAsyncAction();

  function submitCode(completeCode: string): void {
    run(async () => {
      try {
        await dispatch(verifyCode(email, completeCode));
      } catch (reason) {
        // A full input would drop the digits of the next attempt.
        if (hasErrorCode(reason, 'invalid_code')) setCode('');
        throw reason;
      }
    });
  }

  function handleChange(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <>
      <CodeInput
        code={code}
        hasError={hasErrorCode(error, 'invalid_code')}
        onChange={handleChange}
      />
      {error !== null && <ErrorText testID="code-error" message={getErrorMessage(error)} />}
      <Button
        testID="verify-code"
        label={hasErrorCode(error, 'offline') ? t('common.retry') : t('common.continue')}
        isLoading={isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} />
    </>
  );
}
