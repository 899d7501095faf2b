/** Joins independent facts for a subtitle, such as "Pop · 2:41", and skips the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
