import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { api, hasErrorCode, type Conversation, type UpdateConversationRequest } from '../../api';
import { changesReceived } from '../changes';
import { selectCharacters, selectConversations } from '../entities';
import { callApi } from '../requests';
import type { RootState } from '../rootReducer';
import { syncNow } from '../sync';
import type { AppThunk } from '../thunk';
import { conversationUnhidden } from './chatOptionsSlice';
import type { UnsentMessage } from './thread';

/** The revision of a conversation that exists only on this device. */
export const LOCAL_REVISION = 0;

export const selectDefaultCharacter = createSelector([selectCharacters], characters =>
  characters.find(character => character.isDefault)
);

function createLocalConversation(
  message: UnsentMessage,
  defaultCharacterId?: string
): Conversation {
  const { documentId = null, transcriptId = null, createdAt } = message;
  const kindWithoutDocument = transcriptId ? 'transcript' : 'chat';
  return {
    id: message.conversationId,
    revision: LOCAL_REVISION,
    kind: documentId ? 'document' : kindWithoutDocument,
    characterId: message.characterId ?? defaultCharacterId ?? null,
    characterNameSnapshot: '',
    documentId,
    transcriptId,
    title: message.content,
    preview: '',
    isPinned: false,
    activeAnswerId: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Keeps its result while a thread changes otherwise, so that no list of chats renders again. */
const selectFirstUnsentMessages = createSelector(
  [(state: RootState) => state.threads],
  threads => Object.values(threads).flatMap(thread => thread.unsentMessages.slice(0, 1)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
);

/** Stands in for each conversation whose first message was never sent, so that it can be retried. */
export const selectLocalConversations = createSelector(
  [
    selectFirstUnsentMessages,
    (state: RootState) => state.conversations.entities,
    selectDefaultCharacter,
  ],
  (unsentMessages, conversationsById, defaultCharacter) =>
    unsentMessages
      .filter(message => !conversationsById[message.conversationId])
      .map(message => createLocalConversation(message, defaultCharacter?.id))
);

/** Newest first, without the conversations whose deletion can still be undone. */
export const selectVisibleConversations = createSelector(
  [
    selectLocalConversations,
    selectConversations,
    (state: RootState) => state.chatOptions.hiddenIds,
  ],
  (localConversations, conversations, hiddenIds) =>
    [...localConversations, ...conversations].filter(({ id }) => !hiddenIds.includes(id))
);

export function updateConversation(
  id: string,
  updateConversationRequest: UpdateConversationRequest
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const conversation = await dispatch(
        callApi(api.endpoints.updateConversation, { id, updateConversationRequest })
      );
      dispatch(changesReceived({ conversations: [conversation] }));
    } catch (error) {
      if (hasErrorCode(error, 'conflict', 'not_found')) await dispatch(syncNow());
      throw error;
    }
  };
}

export function deleteConversation({ id, revision }: Conversation): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const tombstone =
        revision === LOCAL_REVISION
          ? ({ type: 'conversation', id, revision } as const)
          : await dispatch(callApi(api.endpoints.deleteConversation, id));
      dispatch(changesReceived({ tombstones: [tombstone] }));
    } finally {
      dispatch(conversationUnhidden(id));
    }
  };
}
