import { useWindowDimensions } from 'react-native';

/** Returns the width of the window in points of unscaled text: larger text makes it narrower. */
export function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
