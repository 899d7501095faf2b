import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { spacing } from './tokens';

/** Holds a screen's main action below its scrolling content. */
export function BottomBar({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.bar, { backgroundColor: colors.background }, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
