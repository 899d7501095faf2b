import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { useLatest } from '../device';
import { useServices } from '../native';

/** Opens a menu by long-press or by an accessibility action. The result keeps its identity. */
export function useMenuTrigger(openMenu: () => void) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const openMenuRef = useLatest(openMenu);
  return useMemo(() => {
    function onLongPress() {
      haptics.trigger('impact');
      openMenuRef.current();
    }
    const accessibilityProps = {
      accessibilityActions: [{ name: 'menu', label: t('common.more') }],
      onAccessibilityAction: onLongPress,
    } satisfies AccessibilityProps;
    return { onLongPress, accessibilityProps };
  }, [haptics, openMenuRef, t]);
}
