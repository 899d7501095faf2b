import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from './motion';
import { useTheme } from './theme';
import { radii } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** The picture of a switch, for a row that is itself the control. */
export function SwitchTrack({ value }: { value: boolean }) {
  const { colors, isRtl } = useTheme();
  const offset = Number(value) * (isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, timings.fast) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onMedia }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

export function Switch({ label, value, onValueChange, ...props }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => onValueChange(!value)}
      {...props}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
