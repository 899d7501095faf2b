/** Counts Unicode code points, as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Ignores surrounding whitespace, which the server trims. */
export function isTooLong(text: string, maxCodePoints: number): boolean {
  return countCodePoints(text.trim()) > maxCodePoints;
}

/** Accents, Hebrew and Arabic vowel marks, the tatweel, the nukta and the zero-width joiners. */
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640|\u0670|\u093c|\u200c|\u200d/g;

/** Characters that differ between keyboards, and the form that each is compared as. */
const CHARACTER_VARIANTS: Partial<Record<string, string>> = {
  '’': "'",
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '\u06cc': '\u064a', // Persian and Arabic yeh.
  '\u06a9': '\u0643', // Persian and Arabic kaf.
};

/** Removes case and accents, so that a search for "francais" matches "Français". */
export function normalizeForSearch(text: string): string {
  const letters = text.normalize('NFKD').replace(OPTIONAL_MARK_PATTERN, '').toLowerCase().trim();
  return Array.from(letters, letter => CHARACTER_VARIANTS[letter] ?? letter).join('');
}

/** Product names are the same in every language. */
export const APP_NAME = 'Octavo';
export const PRO_PLAN_NAME = 'Octavo Pro';
