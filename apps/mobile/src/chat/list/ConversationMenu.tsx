import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api';
import { ActionSheet, type SheetAction } from '../../design';
import { useErrorToast } from '../../device';
import { LOCAL_REVISION, updateConversation, useAppDispatch } from '../../state';
import { RenameConversationDialog } from './RenameConversationDialog';

interface ConversationMenuProps {
  conversation: Conversation | undefined;
  /** Listed before the conversation's own actions. */
  leadingActions?: SheetAction[];
  isVisible: boolean;
  onClose: () => void;
  onDelete: (conversation: Conversation) => void;
}

export function ConversationMenu({
  conversation,
  leadingActions = [],
  onDelete,
  ...modalProps
}: ConversationMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isRenaming, setIsRenaming] = useState(false);

  function listActions(target: Conversation): SheetAction[] {
    const { id, isPinned } = target;
    const isDisabled = target.revision === LOCAL_REVISION;
    return [
      {
        testID: 'conversation-rename',
        label: t('common.rename'),
        icon: Pencil,
        isDisabled,
        onPress: () => setIsRenaming(true),
      },
      {
        testID: 'conversation-pin',
        label: isPinned ? t('chatList.unpin') : t('chatList.pin'),
        icon: isPinned ? PinOff : Pin,
        isDisabled,
        onPress: () =>
          void dispatch(updateConversation(id, { isPinned: !isPinned })).catch(showError),
      },
      {
        testID: 'conversation-delete',
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onDelete(target),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        {...modalProps}
        title={conversation?.title}
        actions={[...leadingActions, ...(conversation ? listActions(conversation) : [])]}
      />
      {conversation && (
        <RenameConversationDialog
          conversation={conversation}
          isVisible={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
