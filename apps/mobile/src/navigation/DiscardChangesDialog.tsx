import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../design';

/** Asks before a screen with unsaved changes closes, by any means. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discardChanges')}
      confirmLabel={t('common.discard')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
