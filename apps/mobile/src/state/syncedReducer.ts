import type { Reducer } from '@reduxjs/toolkit';

import type { Tombstone } from '../api';
import { changesReceived, type SyncPage } from './changes';

interface SyncedRow {
  id: string;
  revision: number;
}

export interface SyncedState<Row> {
  entities: Record<string, Row>;
  /** Keeps a response that was sent before a deletion from restoring the row. */
  deletedRevisions: Record<string, number>;
  /** Does the same for rows deleted before a full sync, which brings no tombstones for them. */
  fullSyncRevision?: number;
}

/** Creates the reducer of one synced row type. `getRows` picks its rows out of a change set. */
export function createSyncedReducer<Row extends SyncedRow>(
  tombstoneType: Tombstone['type'],
  getRows: (changes: Partial<SyncPage>) => Row[] | undefined
): Reducer<SyncedState<Row>> {
  const initialState: SyncedState<Row> = { entities: {}, deletedRevisions: {} };

  return (state = initialState, action) => {
    if (!changesReceived.match(action)) return state;
    const { cursor, isFullSync, user } = action.payload;
    const rows = getRows(action.payload) ?? [];
    const tombstones =
      action.payload.tombstones?.filter(({ type }) => type === tombstoneType) ?? [];
    if (!isFullSync && rows.length === 0 && tombstones.length === 0) return state;

    const entities = new Map(isFullSync ? [] : Object.entries(state.entities));
    const deletedRevisions = { ...state.deletedRevisions };
    const isCurrent = ({ id, revision }: SyncedRow): boolean =>
      revision >= (entities.get(id)?.revision ?? 0) && revision > (deletedRevisions[id] ?? -1);
    const fullSyncRevision = isFullSync ? user?.revision : state.fullSyncRevision;
    const isAddable = ({ id, revision }: SyncedRow): boolean =>
      cursor !== undefined || entities.has(id) || revision > (fullSyncRevision ?? -1);

    // A row with an equal revision replaces the stored one, because it has fresh signed URLs.
    for (const row of rows.filter(isCurrent).filter(isAddable)) entities.set(row.id, row);
    for (const { id, revision } of tombstones.filter(isCurrent)) {
      entities.delete(id);
      deletedRevisions[id] = revision;
    }
    return { entities: Object.fromEntries(entities), deletedRevisions, fullSyncRevision };
  };
}
