import { selectVisibleConversations, useAppSelector } from '../../state';
import { ConversationRow } from './ConversationRow';

const RECENT_CONVERSATION_COUNT = 3;

export function useHasConversations(): boolean {
  return useAppSelector(state => selectVisibleConversations(state).length > 0);
}

export function RecentConversations() {
  const conversations = useAppSelector(selectVisibleConversations);
  return conversations
    .slice(0, RECENT_CONVERSATION_COUNT)
    .map(conversation => (
      <ConversationRow
        key={conversation.id}
        testID="recent-conversation"
        conversation={conversation}
      />
    ));
}
