import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api';
import { useToast } from '../../design';
import { useErrorToast } from '../../device';
import {
  conversationHidden,
  conversationUnhidden,
  deleteConversation,
  useAppDispatch,
} from '../../state';

/** Returns a function that hides a conversation at once, and deletes it unless Undo is pressed. */
export function useConversationDeletion(): (conversation: Conversation) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  return useCallback(
    conversation => {
      dispatch(conversationHidden(conversation.id));
      showToast({
        message: t('chatList.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(conversationUnhidden(conversation.id)),
        },
        onExpire: () => void dispatch(deleteConversation(conversation)).catch(showError),
      });
    },
    [dispatch, showError, showToast, t]
  );
}
