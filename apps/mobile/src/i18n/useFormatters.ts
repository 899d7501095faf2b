import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';

// Constructing `Intl` formatters is slow on Hermes, and every list row uses them.
const formattersByLanguage = new Map<string, Formatters>();

/** Returns the date, number and duration formatters of the interface language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const formatters = formattersByLanguage.get(i18n.language) ?? createFormatters(i18n.language, t);
  formattersByLanguage.set(i18n.language, formatters);
  return formatters;
}
