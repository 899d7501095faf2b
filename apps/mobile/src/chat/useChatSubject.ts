import { useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import type { Character, Conversation, Document, Transcript } from '../api';
import type { ChatParams } from '../navigation/types';
import {
  selectCharacterById,
  selectConversationById,
  selectDefaultCharacter,
  selectDocumentById,
  selectLocalConversations,
  selectTranscriptById,
  selectVisibleConversations,
  useAppSelector,
  type RootState,
} from '../state';

/** Who or what a chat is with, whether or not its conversation exists yet. */
export interface ChatSubject extends Pick<
  Conversation,
  'kind' | 'characterId' | 'characterNameSnapshot' | 'documentId' | 'transcriptId'
> {
  conversationId: string;
  conversation: Conversation | undefined;
  /** The conversation is not new, yet this device lacks it: it is deleted or not synced. */
  isMissing: boolean;
  character: Character | undefined;
  document: Document | undefined;
  transcript: Transcript | undefined;
}

/** A PDF or a transcript continues its latest conversation; anything else starts a new one. */
function resolveConversationId(state: RootState, params: ChatParams): string {
  if (params.conversationId) return params.conversationId;
  const sourceId = params.documentId ?? params.transcriptId;
  const latestConversation = selectVisibleConversations(state).find(
    ({ documentId, transcriptId }) => sourceId === documentId || sourceId === transcriptId
  );
  return latestConversation?.id ?? createUuid();
}

export function useChatSubject(params: ChatParams): ChatSubject {
  const store = useStore<RootState>();
  const [conversationId] = useState(() => resolveConversationId(store.getState(), params));
  const conversation = useAppSelector(
    state =>
      selectConversationById(state, conversationId) ??
      selectLocalConversations(state).find(({ id }) => id === conversationId)
  );
  const { characterId, documentId = null, transcriptId = null } = conversation ?? params;
  // A new chat whose character has been deleted continues with the default assistant.
  const character = useAppSelector(
    state =>
      selectCharacterById(state, characterId) ??
      (conversation ? undefined : selectDefaultCharacter(state))
  );
  const isDeleted = useAppSelector(state => conversationId in state.conversations.deletedRevisions);
  const kindWithoutDocument = transcriptId ? 'transcript' : 'chat';
  return {
    conversationId,
    conversation,
    isMissing: !conversation && (isDeleted || params.conversationId !== undefined),
    kind: conversation?.kind ?? (documentId ? 'document' : kindWithoutDocument),
    character,
    characterId: character?.id ?? null,
    characterNameSnapshot: character?.name ?? conversation?.characterNameSnapshot ?? '',
    documentId,
    document: useAppSelector(state => selectDocumentById(state, documentId)),
    transcriptId,
    transcript: useAppSelector(state => selectTranscriptById(state, transcriptId)),
  };
}
