import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text, useToast } from '../design';
import { useErrorMessage, useFormatters } from '../i18n';
import { useAppDispatch, useAsyncAction } from '../state';
import { requestCode } from './signIn';

const RESEND_DELAY_SEC = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { run, isPending, error } = useAsyncAction();
  const [sentAt, setSentAt] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);

  // Computed from the clock, because timers stop while the user reads the mail in another app.
  useEffect(() => {
    const timer = setInterval(() => {
      setRemainingSec(Math.max(0, Math.round(RESEND_DELAY_SEC - (Date.now() - sentAt) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [sentAt]);

  function handlePress(): void {
    run(async () => {
      await dispatch(requestCode(email));
      setSentAt(Date.now());
      setRemainingSec(RESEND_DELAY_SEC);
      showToast({ message: t('auth.codeSent') });
    });
  }

  if (remainingSec > 0) {
    return (
      <Text variant="secondary" color="textMuted" isCentered isTabular>
        {t('auth.resendIn', { time: formatDuration(remainingSec) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        testID="resend-code"
        variant="text"
        label={t('auth.resend')}
        isLoading={isPending}
        onPress={handlePress}
      />
      {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
