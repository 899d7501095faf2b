import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './windowSize';

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent', border: null },
  secondary: { content: 'text', fill: null, border: 'border' },
  outline: { content: 'textSecondary', fill: null, border: 'border' },
  tonal: { content: 'textSecondary', fill: 'surfaceRaised', border: null },
  danger: { content: 'onMedia', fill: 'dangerFill', border: null },
  text: { content: 'accent', fill: null, border: null },
} satisfies Record<
  string,
  { content: ColorName; fill: ColorName | null; border: ColorName | null }
>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A large button hides it with large text, when the label needs its width. */
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  /** `small` is a pill as wide as its label. */
  size?: 'large' | 'small';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { content, fill, border } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.target, isSmall && styles.smallTarget, style]}
      {...props}
    >
      <View
        style={[
          styles.body,
          isSmall ? styles.small : styles.large,
          variant === 'text' && styles.borderless,
          fill && { backgroundColor: colors[fill] },
          border && { borderColor: colors[border] },
        ]}
      >
        {isLoading && <Spinner color={content} />}
        {icon && !isLoading && (isSmall || !hasLargeText) && (
          <Icon icon={icon} size={isSmall ? 16 : 20} color={content} />
        )}
        <Text
          variant={isSmall ? 'secondary' : 'body'}
          font={!isSmall && fill ? 'bold' : 'semibold'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  smallTarget: { flexShrink: 1, paddingVertical: spacing.xs, maxWidth: '100%' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: {
    minHeight: 52,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: 36, gap: 6, paddingVertical: spacing.xs, borderRadius: radii.full },
  borderless: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
