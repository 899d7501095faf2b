export { countDaysSince, type Formatters } from './formatters';
export { activateLanguage, i18n } from './instance';
export {
  DEFAULT_LANGUAGE,
  findLanguage,
  isRightToLeft,
  type Language,
  LANGUAGES,
  type LanguageTag,
} from './languages';
export { resolveLanguage } from './resolveLanguage';
export { countCodePoints, normalizeForSearch } from './text';
export { useErrorMessage } from './useErrorMessage';
export { useFormatters } from './useFormatters';
