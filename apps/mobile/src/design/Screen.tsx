import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';

/** Supplies the banner that every `Screen` shows below the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  /** True on tab screens, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Drawn behind the content and the system bars. */
  backdrop?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Screen({ hasTabBar = false, backdrop, children, testID }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View testID={testID} style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        {banner}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
