import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 900;
const MIN_OPACITY = 0.45;

/** A view whose opacity oscillates, except under Reduce Motion. */
export function Pulse({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), -1, true));
    }
  }, [isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
