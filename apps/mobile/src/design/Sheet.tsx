import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useDismissalHandler } from './modalLifecycle';
import { useScrim } from './Scrim';
import { Text } from './Text';
import { useTheme } from './theme';
import { durationsMs, radii, spacing } from './tokens';

/** The height of the library's drag handle. */
const HANDLE_HEIGHT = 25;
const MAX_HEIGHT_FRACTION = 0.88;

export interface SheetProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Called when the sheet has left the screen, so that another modal may open. */
  onClosed?: () => void;
  title?: string;
  children: ReactNode;
  testID?: string;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ isVisible, onClose, onClosed, title, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const duration = useReducedMotion() ? 0 : durationsMs.normal;
  const sheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  const isPresented = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  const height = Math.min(contentHeight + HANDLE_HEIGHT, maxHeight);
  const handleDismissal = useDismissalHandler(onClosed);
  useScrim(isVisible);

  // The library keeps the `onClose` of its first render for the drag gesture.
  const latestProps = useRef({ isVisible, onClose });
  useEffect(() => {
    latestProps.current = { isVisible, onClose };
  });

  // `open` animates to the current height, so it runs again when the content is measured.
  useEffect(() => {
    if (isVisible) {
      isPresented.current = true;
      sheetRef.current?.open();
    } else if (isPresented.current) {
      isPresented.current = false;
      sheetRef.current?.close();
    }
  }, [isVisible, height]);

  function handleHidden() {
    isPresented.current = false;
    if (latestProps.current.isVisible) {
      latestProps.current.onClose();
    }
    handleDismissal();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      height={height}
      openDuration={duration}
      closeDuration={duration}
      draggable
      closeOnPressBack
      onClose={handleHidden}
      customModalProps={{
        'aria-label': title ?? t('common.more'),
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: { backgroundColor: 'transparent', paddingTop: insets.top },
        container: [styles.container, { backgroundColor: colors.surface }],
        draggableIcon: { backgroundColor: colors.track },
      }}
    >
      <ScrollView keyboardShouldPersistTaps="handled" onAccessibilityEscape={onClose}>
        <View
          testID={testID}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          onLayout={event => setContentHeight(Math.ceil(event.nativeEvent.layout.height))}
        >
          {title ? (
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton
                testID="sheet-close"
                icon={X}
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          ) : null}
          {children}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  content: { paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  title: { flex: 1 },
});
