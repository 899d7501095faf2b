/** Returns at most `maxCodePoints` code points of `text`, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxCodePoints: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxCodePoints) return text;
  return `${codePoints.slice(0, maxCodePoints - 1).join('')}…`;
}
