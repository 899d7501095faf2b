import { hasErrorCode, type Tombstone } from '../api';
import { changesReceived } from './changes';
import { syncNow } from './sync';
import type { AppThunk } from './thunk';

/** Stores the tombstone that `request` answers with, then syncs the rows that the deletion changed. */
export function deleteSyncedRow(request: AppThunk<Promise<Tombstone>>): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      dispatch(changesReceived({ tombstones: [await dispatch(request)] }));
    } catch (error) {
      // Another device has already deleted the row; the sync brings its tombstone.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    void dispatch(syncNow());
  };
}
