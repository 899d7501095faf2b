export { ChatView } from './ChatView';
export { ChatList } from './list/ChatList';
export { RecentConversations, useHasConversations } from './list/RecentConversations';
