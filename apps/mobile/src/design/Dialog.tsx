import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, type ButtonProps } from './Button';
import { useDismissalHandler } from './modalLifecycle';
import { Text } from './Text';
import { useTheme } from './theme';
import { durationsMs, radii, spacing } from './tokens';
import { useHasLargeText } from './windowSize';

export interface DialogProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called when the dialog has left the screen, so that another modal may open. */
  onClosed?: () => void;
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  children?: ReactNode;
  /** The buttons get `<testID>-confirm` and `<testID>-cancel`. */
  testID?: string;
}

export function Dialog({
  isVisible,
  onClose,
  onClosed,
  title,
  message,
  confirmButton,
  cancelLabel,
  children,
  testID = 'dialog',
}: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  // The library treats a duration of 0 as its default.
  const duration = useReducedMotion() ? 1 : durationsMs.fast;
  const handleDismissal = useDismissalHandler(onClosed);
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={handleDismissal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.avoidingView}>
        <View
          testID={testID}
          style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}
          onAccessibilityEscape={onClose}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, hasLargeText && styles.wideContent]}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
            <View style={styles.buttons}>
              <Button testID={`${testID}-confirm`} {...confirmButton} />
              <Button
                testID={`${testID}-cancel`}
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onClose}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  avoidingView: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  wideContent: { paddingHorizontal: spacing.lg },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
