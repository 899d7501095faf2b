import { createSelector } from '@reduxjs/toolkit';

import type { Character, Conversation, Document, Job, MediaItem, Transcript } from '../api';
import type { RootState } from './rootReducer';
import { createSyncedReducer, type SyncedState } from './syncedReducer';

export const entityReducers = {
  characters: createSyncedReducer('character', changes => changes.characters),
  conversations: createSyncedReducer('conversation', changes => changes.conversations),
  documents: createSyncedReducer('document', changes => changes.documents),
  jobs: createSyncedReducer('job', changes => changes.jobs),
  media: createSyncedReducer('media', changes => changes.media),
  transcripts: createSyncedReducer('transcript', changes => changes.transcripts),
};

interface EntitySelectors<Row> {
  /** Newest first. */
  selectAll: (state: RootState) => Row[];
  selectById: (state: RootState, id: string | null | undefined) => Row | undefined;
}

function createEntitySelectors<Row>(
  selectSlice: (state: RootState) => SyncedState<Row>,
  getTimestamp: (row: Row) => string
): EntitySelectors<Row> {
  return {
    selectAll: createSelector([(state: RootState) => selectSlice(state).entities], entities =>
      Object.values(entities)
        .map(row => ({ row, time: Date.parse(getTimestamp(row)) }))
        .sort((first, second) => second.time - first.time)
        .map(({ row }) => row)
    ),
    selectById: (state, id) => (id ? selectSlice(state).entities[id] : undefined),
  };
}

export const { selectAll: selectCharacters, selectById: selectCharacterById } =
  createEntitySelectors<Character>(
    state => state.characters,
    row => row.updatedAt
  );

export const { selectAll: selectConversations, selectById: selectConversationById } =
  createEntitySelectors<Conversation>(
    state => state.conversations,
    row => row.updatedAt
  );

export const { selectAll: selectDocuments, selectById: selectDocumentById } =
  createEntitySelectors<Document>(
    state => state.documents,
    row => row.createdAt
  );

export const { selectAll: selectJobs, selectById: selectJobById } = createEntitySelectors<Job>(
  state => state.jobs,
  row => row.createdAt
);

export const { selectAll: selectMediaItems, selectById: selectMediaItemById } =
  createEntitySelectors<MediaItem>(
    state => state.media,
    row => row.createdAt
  );

export const { selectAll: selectTranscripts, selectById: selectTranscriptById } =
  createEntitySelectors<Transcript>(
    state => state.transcripts,
    row => row.createdAt
  );

export function isJobActive(job: Job): boolean {
  return job.status === 'queued' || job.status === 'running';
}

export const selectActiveJobs = createSelector([selectJobs], jobs => jobs.filter(isJobActive));
