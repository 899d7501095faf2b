import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { TranscriptSegment } from '../api';
import { changesReceived } from './changes';

interface CachedTranscript {
  id: string;
  segments: TranscriptSegment[];
}

const MAX_TRANSCRIPT_COUNT = 10;
/** About four hours of speech. The cache is part of the snapshot, which each launch parses. */
const MAX_CACHED_LENGTH = 400_000;
const SEGMENT_OVERHEAD_LENGTH = 50;

function estimateLength({ segments }: CachedTranscript): number {
  return segments.reduce((sum, { text }) => sum + SEGMENT_OVERHEAD_LENGTH + text.length, 0);
}

function applyCacheLimits(transcripts: CachedTranscript[]): CachedTranscript[] {
  let remainingLength = MAX_CACHED_LENGTH;
  return transcripts.slice(0, MAX_TRANSCRIPT_COUNT).filter(transcript => {
    const length = estimateLength(transcript);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
}

/** The segments of the recently opened transcripts, newest first. */
export const transcriptCacheSlice = createSlice({
  name: 'transcriptCache',
  initialState: [] as CachedTranscript[],
  reducers: {
    transcriptOpened(state, { payload }: PayloadAction<CachedTranscript>) {
      const otherTranscripts = (original(state) ?? []).filter(({ id }) => id !== payload.id);
      return applyCacheLimits([payload, ...otherTranscripts]);
    },
  },
  extraReducers: builder =>
    builder.addCase(changesReceived, (state, { payload }) => {
      const { isFullSync, tombstones = [], transcripts = [] } = payload;
      // A full sync brings no tombstones: it omits the deleted rows.
      const isRetained = ({ id }: CachedTranscript): boolean =>
        isFullSync
          ? transcripts.some(transcript => transcript.id === id)
          : !tombstones.some(tombstone => tombstone.type === 'transcript' && tombstone.id === id);
      return state.every(isRetained) ? state : state.filter(isRetained);
    }),
  selectors: {
    selectCachedSegments: (state, transcriptId: string) =>
      state.find(({ id }) => id === transcriptId)?.segments,
  },
});

export const { transcriptOpened } = transcriptCacheSlice.actions;
export const { selectCachedSegments } = transcriptCacheSlice.selectors;
