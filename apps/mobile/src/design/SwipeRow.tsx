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
  const label = t('common.delete');

  function handleDeletePress() {
    // A list may recycle this row for another item.
    swipeableRef.current?.reset();
    setIsSwiped(false);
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

  return (
    <Swipeable
      ref={swipeableRef}
      // Swipeable positions its actions by `I18nManager`, so its container must follow that too.
      containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRtl ? renderDeleteButton : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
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
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
  },
});
