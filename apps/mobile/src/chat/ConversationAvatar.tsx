import type { Conversation } from '../api';
import { Avatar, ToolIcon } from '../design';
import { CharacterAvatar } from '../device';
import { selectCharacterById, useAppSelector } from '../state';

interface ConversationAvatarProps {
  conversation: Pick<Conversation, 'kind' | 'characterId' | 'characterNameSnapshot'>;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  const { kind, characterId, characterNameSnapshot } = conversation;
  const character = useAppSelector(state => selectCharacterById(state, characterId));
  if (kind !== 'chat') {
    return <ToolIcon tool={kind === 'document' ? 'pdf' : 'transcribe'} size={size} isRound />;
  }
  if (!character) return <Avatar name={characterNameSnapshot} size={size} />;
  return <CharacterAvatar character={character} size={size} />;
}
