import { api } from '../../api';
import { deleteSyncedRow } from '../deletion';
import { selectConversationById } from '../entities';
import { callApi } from '../requests';
import type { AppThunk } from '../thunk';
import { adjacentPageReceived, pageReceived } from './threadsSlice';

/** Loads the newest page, or the page around `aroundMessageId`. */
export function loadMessages(id: string, aroundMessageId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getRevision = () => selectConversationById(getState(), id)?.revision ?? 0;
    const revision = getRevision();
    const page = await dispatch(callApi(api.endpoints.listMessages, { id, aroundMessageId }));
    // The page could undo a change that arrived while it was loading.
    if (getRevision() !== revision) return dispatch(loadMessages(id, aroundMessageId));
    dispatch(pageReceived({ conversationId: id, page, revision }));
  };
}

export function loadAdjacentMessages(id: string, cursor: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const page = await dispatch(callApi(api.endpoints.listMessages, { id, cursor }));
    dispatch(adjacentPageReceived({ conversationId: id, page, cursor }));
  };
}

export function deleteMessage(id: string): AppThunk<Promise<void>> {
  return deleteSyncedRow(callApi(api.endpoints.deleteMessage, id));
}
