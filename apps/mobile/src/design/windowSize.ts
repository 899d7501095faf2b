import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 350;
const LARGE_TEXT_MAX_WIDTH = 280;
const SHORT_MAX_HEIGHT = 450;

/** Returns the window's width divided by the text scale, which is what limits a row of text. */
function useUnscaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Is true on a narrow phone and with enlarged text, where layouts need fewer columns. */
export function useIsCompact(): boolean {
  return useUnscaledWidth() < COMPACT_MAX_WIDTH;
}

/** Is true when text is so large for the window that two texts do not fit side by side. */
export function useHasLargeText(): boolean {
  return useUnscaledWidth() < LARGE_TEXT_MAX_WIDTH;
}

/** Is true when text is so large for the window that a fixed footer would hide most of a form. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_MAX_HEIGHT;
}
