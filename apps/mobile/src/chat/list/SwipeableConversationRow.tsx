import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api';
import { spacing, SwipeRow } from '../../design';
import { useMenuTrigger } from '../useMenuTrigger';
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
  const { onLongPress, accessibilityProps } = useMenuTrigger(() => onMenuRequest(conversation.id));

  return (
    <SwipeRow testID="conversation-swipe" onDelete={() => onDelete(conversation)}>
      {({ accessibilityActions = [], onAccessibilityAction, ...pressProps }) => (
        <ConversationRow
          conversation={conversation}
          style={styles.row}
          accessibilityActions={[
            ...accessibilityActions,
            ...accessibilityProps.accessibilityActions,
          ]}
          onAccessibilityAction={event =>
            event.nativeEvent.actionName === 'menu' ? onLongPress() : onAccessibilityAction?.(event)
          }
          onLongPress={onLongPress}
          {...pressProps}
        />
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
});
