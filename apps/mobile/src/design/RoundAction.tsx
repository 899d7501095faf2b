import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './windowSize';

interface RoundActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  isLoading?: boolean;
}

/**
 * A round button with its label below. Several share a row in equal widths. With large text the
 * label is beside a plain icon, and the row must wrap.
 */
export function RoundAction({
  label,
  icon,
  color = 'text',
  isLoading = false,
  isDisabled,
  ...props
}: RoundActionProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={hasLargeText ? styles.inlineAction : styles.action}
      {...props}
    >
      <View style={!hasLargeText && [styles.circle, { backgroundColor: colors.surfaceRaised }]}>
        {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        isCentered
        style={hasLargeText ? styles.inlineLabel : styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 6 },
  inlineAction: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  circle: {
    width: 50,
    height: 50,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inlineLabel: { flexShrink: 1 },
  label: { alignSelf: 'stretch' },
});
