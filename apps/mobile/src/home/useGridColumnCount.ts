import { useHasLargeText, useIsCompact } from '../design';

/** Returns fewer columns for a narrow phone or large text, so that labels do not break. */
export function useGridColumnCount(): 2 | 3 | 4 {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return 2;
  return isCompact ? 3 : 4;
}
