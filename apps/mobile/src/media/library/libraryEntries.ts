import { createSelector } from '@reduxjs/toolkit';

import type { Job, MediaItem, Transcript } from '../../api';
import {
  selectActiveJobs,
  selectMediaItems,
  selectRecordings,
  selectTranscripts,
  type Recording,
} from '../../state';

export type LibraryType = MediaItem['type'] | 'recording' | 'transcript';
export type LibraryFilter = LibraryType | 'all';

export type ItemEntry =
  | { kind: 'media'; type: LibraryType; row: MediaItem }
  | { kind: 'recording'; type: LibraryType; row: Recording }
  | { kind: 'transcript'; type: LibraryType; row: Transcript };

type LibraryEntry = ItemEntry | { kind: 'job'; type: LibraryType; row: Job };

/** The type of each job's result. A PDF is listed in Documents instead. */
const RESULT_TYPES: Record<Job['type'], LibraryType | null> = {
  image: 'image',
  image_edit: 'image',
  video: 'video',
  music: 'song',
  transcription: 'transcript',
  document: null,
};

/** Synced media, device recordings and transcripts, newest first. */
export const selectItemEntries = createSelector(
  [selectMediaItems, selectRecordings, selectTranscripts],
  (mediaItems, recordings, transcripts): ItemEntry[] =>
    [
      ...mediaItems.map<ItemEntry>(row => ({ kind: 'media', type: row.type, row })),
      ...recordings.map<ItemEntry>(row => ({ kind: 'recording', type: 'recording', row })),
      ...transcripts.map<ItemEntry>(row => ({ kind: 'transcript', type: 'transcript', row })),
    ]
      .map(entry => ({ entry, timeMs: Date.parse(entry.row.createdAt) }))
      .sort((first, second) => second.timeMs - first.timeMs)
      .map(({ entry }) => entry)
);

/** The placeholders of active jobs, followed by the finished items. */
export const selectLibraryEntries = createSelector(
  [selectActiveJobs, selectItemEntries, (_state, filter: LibraryFilter) => filter],
  (jobs, itemEntries, filter): LibraryEntry[] => {
    const jobEntries = jobs.flatMap<LibraryEntry>(row => {
      const type = RESULT_TYPES[row.type];
      return type ? [{ kind: 'job', type, row }] : [];
    });
    return [...jobEntries, ...itemEntries].filter(
      ({ type }) => filter === 'all' || type === filter
    );
  }
);
