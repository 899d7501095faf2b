import { createAction } from '@reduxjs/toolkit';

import type { SyncResponse } from '../api';

export type SyncPage = SyncResponse;

/**
 * Merges a sync page or the rows of any other response, such as `{ jobs: [job] }`. For each row
 * the higher revision wins, so a late response undoes nothing.
 */
export const changesReceived = createAction<Partial<SyncPage>>('sync/changesReceived');
