import type { Conversation } from '../../api';

const SECTION_NAMES = ['pinned', 'today', 'earlier'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type ChatListItem = SectionName | Conversation;

/** Returns the name of each section that has conversations, followed by those conversations. */
export function groupConversations(conversations: Conversation[]): ChatListItem[] {
  const midnightMs = new Date().setHours(0, 0, 0, 0);
  const sections: Record<SectionName, Conversation[]> = { pinned: [], today: [], earlier: [] };
  for (const conversation of conversations) {
    const dateSection = Date.parse(conversation.updatedAt) >= midnightMs ? 'today' : 'earlier';
    sections[conversation.isPinned ? 'pinned' : dateSection].push(conversation);
  }
  return SECTION_NAMES.flatMap(name =>
    sections[name].length > 0 ? [name, ...sections[name]] : []
  );
}
