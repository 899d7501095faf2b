import { extractDigits } from '../i18n';

export const CODE_LENGTH = 6;

/** Keeps the first six digits of typed or pasted `text`, as ASCII. */
export function normalizeCode(text: string): string {
  return extractDigits(text).slice(0, CODE_LENGTH);
}

/** Catches typing errors before a request; the server does the full validation. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}
