// Hermes has no `Intl.PluralRules`, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  DEFAULT_LANGUAGE,
  findLanguage,
  type Language,
  LANGUAGES,
  type LanguageTag,
} from './languages';
import { TRANSLATION_LOADERS } from './loaders';
import english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  load: 'currentOnly',
  resources: { [DEFAULT_LANGUAGE]: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Loads the translations of `tag` and makes it the interface language. */
export async function activateLanguage(tag: LanguageTag): Promise<void> {
  i18n.addResourceBundle(tag, 'translation', TRANSLATION_LOADERS[tag]());
  await i18n.changeLanguage(tag);
}

export function getActiveLanguage(): Language {
  return findLanguage(i18n.language) ?? LANGUAGES[0];
}
