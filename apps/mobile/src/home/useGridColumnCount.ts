import { useWindowDimensions } from 'react-native';

const FOUR_COLUMN_MIN_WIDTH = 350;
const THREE_COLUMN_MIN_WIDTH = 250;

/** Returns fewer columns for a narrow phone or large text, so that labels do not break. */
export function useGridColumnCount(): 2 | 3 | 4 {
  const { width, fontScale } = useWindowDimensions();
  const unscaledWidth = width / fontScale;
  if (unscaledWidth >= FOUR_COLUMN_MIN_WIDTH) return 4;
  return unscaledWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
}
