import fc from 'fast-check';

import { buildUser } from '../../test/factories';
import { changesReceived } from './changes';
import { createSyncedReducer } from './syncedReducer';

const PAGE_SIZE = 2;
// Repeated names weight the choice.
const EVENT_NAMES = ['write', 'write', 'delete', 'requestSync', 'deliver', 'lose', 'prune'];

const reducer = createSyncedReducer('conversation', changes => changes.conversations);

/** A model of the sync protocol. The server's own property test covers the real one. */
function createServer() {
  const rows = new Map();
  const tombstones = new Map();
  let revision = 0;
  let prunedRevision = 0;

  return {
    getRows: () => Object.fromEntries(rows),
    writeRow(id) {
      if (tombstones.has(id)) return {};
      rows.set(id, { id, revision: ++revision });
      return { conversations: [rows.get(id)] };
    },
    deleteRow(id) {
      if (!rows.delete(id)) return {};
      tombstones.set(id, { type: 'conversation', id, revision: ++revision });
      return { tombstones: [tombstones.get(id)] };
    },
    pruneTombstones() {
      prunedRevision = revision;
    },
    getPage(cursor) {
      const isFullSync = !cursor || JSON.parse(cursor).tombstoneStart < prunedRevision;
      const { rowStart, tombstoneStart } = isFullSync
        ? { rowStart: 0, tombstoneStart: revision }
        : JSON.parse(cursor);
      const end = Math.min(rowStart + PAGE_SIZE, revision);
      const listChanges = (items, start) =>
        [...items.values()].filter(item => item.revision > start && item.revision <= end);
      return {
        cursor: JSON.stringify({ rowStart: end, tombstoneStart: Math.max(end, tombstoneStart) }),
        hasMore: end < revision,
        isFullSync,
        user: buildUser({ revision }),
        conversations: listChanges(rows, rowStart),
        tombstones: listChanges(tombstones, tombstoneStart),
      };
    },
  };
}

/** Responses wait in `pendingResponses`, from where they arrive in any order or are lost. */
function createDevice(server) {
  const pendingResponses = [];
  let state = reducer(undefined, changesReceived({}));
  let cursor;

  const takeResponse = index => pendingResponses.splice(index % pendingResponses.length, 1);
  const receiveResponse = response => {
    state = reducer(state, changesReceived(response));
    cursor = response.cursor ?? cursor;
    return response;
  };

  return {
    write: index => pendingResponses.push(server.writeRow(`row-${index}`)),
    delete: index => pendingResponses.push(server.deleteRow(`row-${index}`)),
    deliver: index => takeResponse(index).forEach(receiveResponse),
    lose: takeResponse,
    prune: server.pruneTombstones,
    requestSync() {
      // The app runs one sync request at a time.
      if (pendingResponses.some(response => response.cursor)) return;
      pendingResponses.push(server.getPage(cursor));
    },
    syncToEnd() {
      pendingResponses.splice(0).reverse().forEach(receiveResponse);
      while (receiveResponse(server.getPage(cursor)).hasMore);
      return state.entities;
    },
  };
}

test('two devices converge on the server rows under delayed, reordered and lost responses', () => {
  const events = fc.array(fc.tuple(fc.nat(1), fc.constantFrom(...EVENT_NAMES), fc.nat(3)), {
    maxLength: 40,
    size: 'max',
  });

  const property = fc.property(events, sequence => {
    const server = createServer();
    const devices = [createDevice(server), createDevice(server)];

    for (const [deviceIndex, name, index] of sequence) devices[deviceIndex][name](index);

    expect(devices.map(device => device.syncToEnd())).toEqual([server.getRows(), server.getRows()]);
  });

  fc.assert(property, { seed: 10, numRuns: 500 });
});
