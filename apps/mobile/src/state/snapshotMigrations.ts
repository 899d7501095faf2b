/** The persisted slices by name, in the shape of the release that wrote them. */
export type StoredSlices = Record<string, unknown>;

type SnapshotMigration = (slices: StoredSlices) => StoredSlices;

/**
 * The entry at index N converts format version N to N + 1. Append one whenever a persisted slice
 * changes shape: recordings and drafts exist only on the device, so a snapshot is never discarded.
 */
export const SNAPSHOT_MIGRATIONS: SnapshotMigration[] = [
  slices => ({ ...slices, photoFiles: {}, transcriptCache: [] }),
];

export function migrateSlices(
  slices: StoredSlices,
  version: number,
  migrations = SNAPSHOT_MIGRATIONS
): StoredSlices {
  return migrations.slice(version).reduce((current, migrate) => migrate(current), slices);
}
