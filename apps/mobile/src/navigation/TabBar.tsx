import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, spacing, Text, Touchable, useTheme } from '../design';
import type { TabParamList } from './types';

const TABS = {
  Home: { icon: House, labelKey: 'tabs.home' },
  ChatList: { icon: MessageCircle, labelKey: 'tabs.chat' },
  Create: { icon: Sparkles, labelKey: 'tabs.create' },
  Library: { icon: LayoutGrid, labelKey: 'tabs.library' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

/** Like the system's tab bars, this one hardly grows; on iOS a long press shows a large label. */
const MAX_LABEL_SCALE = 1.3;
/** The narrowest window that fits five labels at their normal size. */
const MIN_BAR_WIDTH = 300;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const maxLabelScale = Math.max(1, Math.min(MAX_LABEL_SCALE, width / MIN_BAR_WIDTH));
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function handleTabPress(route: { key: string; name: string }): void {
    // Lists scroll to the top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            testID={`tab-${route.name}`}
            role="tab"
            aria-label={t(labelKey)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => handleTabPress(route)}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              font="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxLabelScale}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  // A long label takes width from the short ones before it shrinks.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  label: { minWidth: 52, maxWidth: '100%', fontSize: 11, textAlign: 'center' },
});
