import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface BannerProps {
  message: string;
  icon: IconComponent;
  color?: ColorName;
  testID?: string;
}

export function Banner({ message, icon, color = 'warning', testID }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      testID={testID}
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(colors[color]) }]}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="secondary" font="semibold" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.screen,
  },
  message: { flexShrink: 1 },
});
