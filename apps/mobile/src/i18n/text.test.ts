import { normalizeForSearch } from './text';

test.each([
  ['accents and case', 'francais', 'Français'],
  ['a curly apostrophe', "l'eau", 'l’eau'],
  ['a sharp s', 'STRASSE', 'Straße'],
  ['a dotless i', 'IŞIK', 'ışık'],
  ['half-width katakana', 'ｶﾞｲﾄﾞ', 'ガイド'],
  ['Arabic vowel marks', 'كتاب', 'كِتَاب'],
  ['Persian letters typed on an Arabic keyboard', 'كيف', 'کیف'],
  ['an omitted non-joiner', 'میروم', 'می\u200cروم'],
])('a search ignores %s', (_description, query, text) => {
  expect(normalizeForSearch(query)).toBe(normalizeForSearch(text));
});
