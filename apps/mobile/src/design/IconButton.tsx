import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon, type IconProps } from './Icon';
import { useTheme } from './theme';
import { radii } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps
  extends
    Omit<TouchableProps, 'children'>,
    Pick<IconProps, 'icon' | 'color' | 'isFilled' | 'isDirectional'> {
  /** The accessibility label. */
  label: string;
  /** The color of the circle behind the icon; without it the icon stands alone. */
  fill?: ColorName;
  /** The diameter of the circle. The touch target is never smaller than the minimum. */
  size?: number;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  color,
  isFilled,
  isDirectional,
  fill,
  size = 40,
  iconSize = 20,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <View
        style={[
          styles.centered,
          { width: size, height: size },
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        <Icon
          icon={icon}
          size={iconSize}
          color={color}
          isFilled={isFilled}
          isDirectional={isDirectional}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
