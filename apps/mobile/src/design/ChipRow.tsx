import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from './tokens';

interface ChipRowProps {
  /** Scrolls sideways from edge to edge of the screen, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps) {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
