import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api';
import { spacing, SwipeRow } from '../../design';
import { useServices } from '../../native';
import { ConversationRow } from './ConversationRow';

interface SwipeableConversationRowProps {
  conversation: Conversation;
  onDelete: (conversation: Conversation) => void;
  onMenuRequest: (conversationId: string) => void;
}

export const SwipeableConversationRow = memo(function SwipeableConversationRow({
  conversation,
  onDelete,
  onMenuRequest,
}: SwipeableConversationRowProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function openMenu() {
    haptics.trigger('impact');
    onMenuRequest(conversation.id);
  }

  // The key keeps a recycled row from inheriting another conversation's open swipe.
  return (
    <SwipeRow
      key={conversation.id}
      testID="conversation-swipe"
      onDelete={() => onDelete(conversation)}
    >
      {({ accessibilityActions = [], onAccessibilityAction }) => (
        <ConversationRow
          conversation={conversation}
          style={styles.row}
          accessibilityActions={[
            ...accessibilityActions,
            { name: 'menu', label: t('common.more') },
          ]}
          onAccessibilityAction={event =>
            event.nativeEvent.actionName === 'menu' ? openMenu() : onAccessibilityAction?.(event)
          }
          onLongPress={openMenu}
        />
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
});
