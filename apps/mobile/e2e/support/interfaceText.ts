import { readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALE_DIRECTORY = path.resolve(__dirname, '../../src/i18n/locales');
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/;

type Translations = string | { [key: string]: Translations };

function listStrings(translations: Translations): string[] {
  if (typeof translations === 'string') return [translations];
  return Object.values(translations).flatMap(listStrings);
}

function matchesTemplate(text: string, template: string): boolean {
  const literals = template.split(PLACEHOLDER_PATTERN);
  if (literals.length === 1) return text === template;
  return (
    /\p{L}{2}/u.test(literals.join('')) &&
    text.startsWith(literals[0] ?? '') &&
    text.endsWith(literals.at(-1) ?? '') &&
    literals.every(literal => text.includes(literal))
  );
}

/** Is true if `text` is one of the app's strings in `language`, and false for users' content. */
export function isInterfaceText(text: string, language: string): boolean {
  const json = readFileSync(path.join(LOCALE_DIRECTORY, `${language}.json`), 'utf8');
  return listStrings(JSON.parse(json)).some(template => matchesTemplate(text, template));
}
