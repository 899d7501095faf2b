// i18next needs `Intl.PluralRules`, whose polyfill needs `Intl.Locale`. Hermes has neither.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  DEFAULT_LANGUAGE,
  findLanguage,
  type Language,
  LANGUAGES,
  type LanguageTag,
} from './languages';
import { PLURAL_RULE_LOADERS, TRANSLATION_LOADERS } from './loaders';
import english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

PLURAL_RULE_LOADERS[DEFAULT_LANGUAGE]();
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
  PLURAL_RULE_LOADERS[tag]();
  i18n.addResourceBundle(tag, 'translation', TRANSLATION_LOADERS[tag]());
  await i18n.changeLanguage(tag);
}

export function getActiveLanguage(): Language {
  return findLanguage(i18n.language) ?? LANGUAGES[0];
}
