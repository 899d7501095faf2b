const RTL_LETTER_PATTERN = /[\u0590-\u08FF]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a number with its right-to-left unit when left-to-right text precedes them. */
function isolateDirection(detail: string, index: number): string {
  return index > 0 && RTL_LETTER_PATTERN.test(detail)
    ? FIRST_STRONG_ISOLATE + detail + POP_DIRECTIONAL_ISOLATE
    : detail;
}

/** Joins independent facts for a subtitle, such as "Pop · 2:41", and skips the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details
    .flatMap(detail => detail || [])
    .map(isolateDirection)
    .join(' · ');
}
