import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  onDelete: () => void;
  /** Spread the argument last on the row's pressable. It also offers Delete to screen readers. */
  children: (rowProps: AccessibilityProps & { onPress?: () => void }) => ReactNode;
  /** The revealed button gets `<testID>-delete`. */
  testID?: string;
}

/** A row that reveals Delete when it is swiped towards the start side. */
export function SwipeRow({ onDelete, children, testID = 'swipe-row' }: SwipeRowProps) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A swipe must not end as a press on the row, and a press on an open row only closes it.
  const [isSwiped, setIsSwiped] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.delete');

  function handleDeletePress() {
    // A list may recycle this row for another item.
    swipeableRef.current?.reset();
    setIsSwiped(false);
    setIsOpen(false);
    onDelete();
  }

  const renderDeleteButton = () => (
    <Touchable
      testID={`${testID}-delete`}
      style={[styles.button, { backgroundColor: colors.dangerFill }]}
      onPress={handleDeletePress}
    >
      <Icon icon={Trash} color="onMedia" />
      <Text variant="caption" font="semibold" color="onMedia">
        {label}
      </Text>
    </Touchable>
  );

  // Swipeable's empty layer of right actions covers the left ones and takes their presses, so an
  // open right-to-left row shows its button above the Swipeable, and a spacer inside it.
  const isButtonOnTop = isRtl && isOpen;
  const renderLeftAction = () =>
    isButtonOnTop ? <View style={styles.button} /> : renderDeleteButton();

  return (
    <View>
      <Swipeable
        ref={swipeableRef}
        // Swipeable positions its actions by `I18nManager`, so its container must follow that too.
        containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderLeftAction : undefined}
        renderRightActions={isRtl ? undefined : renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableOpen={() => setIsOpen(true)}
        onSwipeableWillClose={() => setIsOpen(false)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View style={{ backgroundColor: colors.background, direction: isRtl ? 'rtl' : 'ltr' }}>
          {children({
            accessibilityActions: [{ name: 'delete', label }],
            onAccessibilityAction: onDelete,
            ...(isSwiped && { onPress: () => undefined }),
          })}
        </View>
      </Swipeable>
      {isButtonOnTop && <View style={styles.topLayer}>{renderDeleteButton()}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  topLayer: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row' },
  button: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
  },
});
