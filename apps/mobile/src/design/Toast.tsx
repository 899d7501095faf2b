import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Text } from './Text';
import { useTheme } from './theme';
import { durationsMs, radii, spacing } from './tokens';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
/** A screen reader's user hears the message first, and then has to navigate to the action. */
const DURATION_WITH_SCREEN_READER_MS = 30_000;
/** Clears the tab bar with the Generate button, the chat composer and the viewer's actions. */
const BOTTOM_OFFSET = 164;
/** The action moves below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 140;

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called when the toast times out or is replaced without its action having been pressed. */
  onExpire?: () => void;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

function getDurationMs(toast: ToastOptions, isScreenReaderEnabled: boolean): number {
  if (!toast.action) return DURATION_MS;
  return isScreenReaderEnabled ? DURATION_WITH_SCREEN_READER_MS : DURATION_WITH_ACTION_MS;
}

interface ToastProviderProps {
  isScreenReaderEnabled?: boolean;
  children: ReactNode;
}

export function ToastProvider({ isScreenReaderEnabled = false, children }: ToastProviderProps) {
  const { colors, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const pendingOnExpire = useRef<ToastOptions['onExpire']>(undefined);

  const replaceToast = useCallback((nextToast: ToastOptions | null) => {
    const onExpire = pendingOnExpire.current;
    pendingOnExpire.current = nextToast?.onExpire;
    setToast(nextToast);
    onExpire?.();
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => replaceToast(null), getDurationMs(toast, isScreenReaderEnabled));
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled, replaceToast]);

  function handleActionPress() {
    pendingOnExpire.current = undefined;
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={replaceToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          style={[
            styles.layer,
            { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.action && styles.inert,
          ]}
        >
          <Animated.View entering={FadeIn.duration(durationsMs.normal)}>
            <View
              testID="toast"
              style={[
                styles.toast,
                { backgroundColor: colors.surfaceRaised, borderColor: colors.track },
              ]}
            >
              <Text
                variant="secondary"
                font="semibold"
                style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
              >
                {toast.message}
              </Text>
              {toast.action && (
                <Button
                  testID="toast-action"
                  variant="text"
                  size="small"
                  label={toast.action.label}
                  onPress={handleActionPress}
                />
              )}
            </View>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', start: spacing.lg, end: spacing.lg },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: '0 6px 20px #00000033',
  },
  message: { flexGrow: 1, flexShrink: 1, minWidth: 0, marginVertical: 14 },
});
