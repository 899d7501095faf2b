import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import english from './locales/en.json';

function isTranslatedCode(code: unknown): code is keyof typeof english.errors {
  return typeof code === 'string' && Object.hasOwn(english.errors, code);
}

/** Returns a function that translates an error code, or any thrown value that has a `code`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const code =
        typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
      return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
    },
    [t]
  );
}
