import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api';
import { PromptDialog } from '../../design';
import { useErrorMessage } from '../../i18n';
import { updateConversation, useAppDispatch } from '../../state';

const MAX_TITLE_CODE_POINTS = 100;

interface RenameConversationDialogProps {
  conversation: Conversation;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameConversationDialog({
  conversation,
  ...modalProps
}: RenameConversationDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveTitle(title: string) {
    setIsSaving(true);
    try {
      await dispatch(
        updateConversation(conversation.id, { title, previousTitle: conversation.title })
      );
      modalProps.onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <PromptDialog
      {...modalProps}
      title={t('common.rename')}
      label={t('chatList.name')}
      initialValue={conversation.title}
      maxCodePoints={MAX_TITLE_CODE_POINTS}
      confirmLabel={t('common.save')}
      isLoading={isSaving}
      error={errorMessage}
      onSubmit={title => void saveTitle(title)}
      onClosed={() => setErrorMessage(undefined)}
    />
  );
}
