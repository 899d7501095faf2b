import { useCallback } from 'react';

import { isHandledError } from '../api';
import { useToast } from '../design';
import { useErrorMessage } from '../i18n';

/** Returns a function that shows an error, unless the Paywall or the consent sheet already has. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => {
      if (!isHandledError(error)) showToast({ message: getErrorMessage(error) });
    },
    [getErrorMessage, showToast]
  );
}
