import { prepareThreadsForStorage } from './chat/threadCache';
import type { RootState } from './rootReducer';
import type { SyncedState } from './syncedReducer';

export interface SlicePersistence<State> {
  /** Returns the state that the next launch starts with. The default is the whole slice. */
  prepare?(state: State): State;
}

function persistSyncedRows<Row>(): SlicePersistence<SyncedState<Row>> {
  return {
    prepare: ({ entities }) => ({ entities, deletedRevisions: {} }),
  };
}

/** The slices that are stored for the signed-in account, all in one write; see `snapshotMigrations`. */
export const PERSISTED_SLICES: { [Name in keyof RootState]?: SlicePersistence<RootState[Name]> } = {
  account: {},
  sync: { prepare: state => ({ ...state, errorCode: null }) },
  characters: persistSyncedRows(),
  conversations: persistSyncedRows(),
  documents: persistSyncedRows(),
  jobs: persistSyncedRows(),
  media: persistSyncedRows(),
  transcripts: persistSyncedRows(),
  generationDrafts: {},
  recorder: {},
  recordings: {},
  audioRecordings: {},
  chatOptions: { prepare: state => ({ ...state, hiddenIds: [] }) },
  threads: { prepare: prepareThreadsForStorage },
  photoFiles: {},
  transcriptCache: {},
};
