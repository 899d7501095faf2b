/** Counts Unicode code points, as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Ignores surrounding whitespace, which the server trims. */
export function isTooLong(text: string, maxCodePoints: number): boolean {
  return countCodePoints(text.trim()) > maxCodePoints;
}

/** Removes case and accents, so that a search for "francais" matches "Français". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Product names are the same in every language. */
export const APP_NAME = 'Octavo';
export const PRO_PLAN_NAME = 'Octavo Pro';
