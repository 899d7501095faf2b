import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, ConfirmDialog, RoundAction, spacing } from '../../design';
import { useCopyText } from '../../markdown';
import { selectIsOffline, useAppSelector } from '../../state';
import type { ViewerItem } from './mediaFiles';
import { useMediaActions } from './useMediaActions';

export function MediaActionBar({ item }: { item: ViewerItem }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isOffline = useAppSelector(selectIsOffline);
  const { pendingAction, canSave, shareItem, saveItem, deleteItem } = useMediaActions(item);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isSynced = item.type !== 'recording';
  const isDisabled = pendingAction !== null || (isSynced && isOffline);
  return (
    <BottomBar style={styles.bar}>
      <RoundAction
        testID="media-share"
        icon={Share}
        label={t('common.share')}
        isDisabled={isDisabled}
        isLoading={pendingAction === 'share'}
        onPress={shareItem}
      />
      {canSave && (
        <RoundAction
          testID="media-save"
          icon={Download}
          label={t('common.save')}
          isDisabled={isDisabled}
          isLoading={pendingAction === 'save'}
          onPress={saveItem}
        />
      )}
      {isSynced && (
        <RoundAction
          testID="media-copy"
          icon={Copy}
          label={t('media.copyPrompt')}
          onPress={() => copyText(item.prompt)}
        />
      )}
      <RoundAction
        testID="media-delete"
        icon={Trash}
        color="danger"
        label={t('common.delete')}
        isDisabled={isDisabled}
        isLoading={pendingAction === 'delete'}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t('media.deleteTitle')}
        message={t('media.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteItem}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 0,
    paddingHorizontal: spacing.sm,
  },
});
