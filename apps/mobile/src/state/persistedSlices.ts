import { prepareThreadsForStorage } from './chat/threadCache';
import type { RootState } from './rootReducer';
import type { SyncedState } from './syncedReducer';

export interface SlicePersistence<State> {
  /** Increment when the slice's shape changes; a stored value of another version is discarded. */
  version: number;
  /** Returns the state that the next launch starts with. The default is the whole slice. */
  prepare?(state: State): State;
}

/** Shared by the cursor and the rows that it covers, so that they are discarded together. */
const SYNCED_DATA_VERSION = 1;

function persistSyncedRows<Row>(): SlicePersistence<SyncedState<Row>> {
  return {
    version: SYNCED_DATA_VERSION,
    prepare: ({ entities }) => ({ entities, deletedRevisions: {} }),
  };
}

/** The slices that are stored for the signed-in account, all in one write. */
export const PERSISTED_SLICES: { [Name in keyof RootState]?: SlicePersistence<RootState[Name]> } = {
  account: { version: SYNCED_DATA_VERSION },
  sync: { version: SYNCED_DATA_VERSION, prepare: state => ({ ...state, errorCode: null }) },
  characters: persistSyncedRows(),
  conversations: persistSyncedRows(),
  documents: persistSyncedRows(),
  jobs: persistSyncedRows(),
  media: persistSyncedRows(),
  transcripts: persistSyncedRows(),
  recorder: { version: 1 },
  recordings: { version: 1 },
  // Feature slices
  chatOptions: { version: 1, prepare: state => ({ ...state, hiddenIds: [] }) },
  threads: { version: 1, prepare: prepareThreadsForStorage },
};
