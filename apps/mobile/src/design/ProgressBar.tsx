import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from './colors';
import { timings } from './motion';
import { useTheme } from './theme';
import { radii } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  style,
  testID,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timings.slow),
  }));
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }, style]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radii.full },
});
