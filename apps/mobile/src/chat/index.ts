export { ChatView } from './ChatView';
export { ChatList } from './list/ChatList';
export { ConversationRow } from './list/ConversationRow';
export { NewChatButton } from './list/NewChatButton';
