export { extractDigits } from './digits';
export { BYTES_PER_MEGABYTE } from './formatters';
export { activateLanguage, getActiveLanguage, i18n } from './instance';
export {
  findLanguage,
  isRightToLeft,
  type Language,
  LANGUAGES,
  type LanguageTag,
} from './languages';
export { resolveLanguage } from './resolveLanguage';
export { APP_NAME, countCodePoints, isTooLong, normalizeForSearch, PRO_PLAN_NAME } from './text';
export { useErrorMessage } from './useErrorMessage';
export { useFormatters } from './useFormatters';
