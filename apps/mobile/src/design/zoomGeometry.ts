import { clamp } from 'react-native-reanimated';

/** Limits `offset` on one axis, so that a zoomed picture leaves no gap at the frame's edge. */
export function clampOffset(offset: number, scaledSize: number, frameSize: number): number {
  'worklet';
  const limit = Math.max(0, (scaledSize - frameSize) / 2);
  return clamp(offset, -limit, limit);
}

/** Returns the offset that keeps `focus` (measured from the centre) still when scaling by `factor`. */
export function scaleOffset(offset: number, focus: number, factor: number): number {
  'worklet';
  return focus + (offset - focus) * factor;
}
