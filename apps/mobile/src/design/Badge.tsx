import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

const ON_ICON_MAX_SCALE = 1.4;

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  /** `overlay` is for badges on pictures. */
  variant?: 'accent' | 'overlay';
  /** For a badge on the corner of an icon, which does not grow with the text size. */
  isOnIcon?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Badge({ label, icon, variant = 'accent', isOnIcon, style, testID }: BadgeProps) {
  const { colors } = useTheme();
  const isOverlay = variant === 'overlay';
  const color = isOverlay ? 'onMedia' : 'onAccent';
  return (
    <View
      testID={testID}
      style={[
        styles.badge,
        { backgroundColor: isOverlay ? colors.mediaScrim : colors.accent },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={11} color={color} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={isOnIcon ? ON_ICON_MAX_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
  label: { letterSpacing: 0 },
});
