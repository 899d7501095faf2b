import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api';
import { PromptDialog } from '../../design';
import { useErrorMessage } from '../../i18n';
import { updateConversation, useAppDispatch, useAsyncAction } from '../../state';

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
  const { run, isPending, error, clearError } = useAsyncAction();

  async function saveTitle(title: string) {
    await dispatch(
      updateConversation(conversation.id, { title, previousTitle: conversation.title })
    );
    modalProps.onClose();
  }

  return (
    <PromptDialog
      {...modalProps}
      title={t('common.rename')}
      label={t('chatList.name')}
      initialValue={conversation.title}
      maxCodePoints={MAX_TITLE_CODE_POINTS}
      confirmLabel={t('common.save')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onSubmit={title => run(() => saveTitle(title))}
      onClosed={clearError}
    />
  );
}
