import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { spacing } from './tokens';
import { useIsShort } from './windowSize';

interface FormScrollViewProps {
  /** Shown in a `BottomBar` that stays above the keyboard, or after the form if it needs the height. */
  footer?: ReactNode;
  /** The height of the tab bar below the form, on tab screens. */
  tabBarHeight?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

/** Scrolls a form with screen padding, and keeps the focused field above the keyboard. */
export function FormScrollView({
  footer,
  tabBarHeight,
  contentStyle,
  children,
  testID,
}: FormScrollViewProps) {
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        testID={testID}
        bottomOffset={(isShort ? 0 : footerHeight) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scroll}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
        {footer && isShort && <View style={styles.inlineFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
      {footer && !isShort && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <BottomBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  inlineFooter: { gap: spacing.sm },
});
