import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button role, a minimum target, and pressed and disabled states. */
export function Touchable({ isDisabled = false, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
