import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  isLoading?: boolean;
}

/** A round button with its label below. Several share a row in equal widths. */
export function RoundAction({
  label,
  icon,
  color = 'text',
  isLoading = false,
  isDisabled,
  ...props
}: RoundActionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={styles.action}
      {...props}
    >
      <View style={[styles.circle, { backgroundColor: colors.surfaceRaised }]}>
        {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: 50,
    height: 50,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { alignSelf: 'stretch' },
});
