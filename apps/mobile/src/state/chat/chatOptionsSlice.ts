import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changesReceived } from '../changes';

interface ChatOptionsState {
  /** Keyed by conversation ID; for a new chat, by the ID of its character, PDF or transcript. */
  drafts: Record<string, string>;
  readAloudIds: Record<string, boolean>;
  /** Deleted conversations whose Undo is still offered. */
  hiddenIds: string[];
}

const initialState: ChatOptionsState = { drafts: {}, readAloudIds: {}, hiddenIds: [] };

/** What only this device knows about each conversation. */
export const chatOptionsSlice = createSlice({
  name: 'chatOptions',
  initialState,
  reducers: {
    draftChanged(state, { payload: { key, text } }: PayloadAction<{ key: string; text: string }>) {
      if (text === '') delete state.drafts[key];
      else state.drafts[key] = text;
    },
    readAloudToggled(state, { payload: conversationId }: PayloadAction<string>) {
      if (state.readAloudIds[conversationId]) delete state.readAloudIds[conversationId];
      else state.readAloudIds[conversationId] = true;
    },
    conversationHidden(state, { payload: conversationId }: PayloadAction<string>) {
      state.hiddenIds.push(conversationId);
    },
    conversationUnhidden(state, { payload: conversationId }: PayloadAction<string>) {
      state.hiddenIds = state.hiddenIds.filter(id => id !== conversationId);
    },
  },
  extraReducers: builder =>
    builder.addCase(changesReceived, (state, { payload: { tombstones = [] } }) => {
      for (const { id } of tombstones) {
        delete state.drafts[id];
        delete state.readAloudIds[id];
      }
    }),
  selectors: {
    selectDraft: (state, key: string) => state.drafts[key] ?? '',
    selectIsReadAloudEnabled: (state, conversationId: string) =>
      state.readAloudIds[conversationId] ?? false,
  },
});

export const { draftChanged, readAloudToggled, conversationHidden, conversationUnhidden } =
  chatOptionsSlice.actions;
export const { selectDraft, selectIsReadAloudEnabled } = chatOptionsSlice.selectors;
