import { createSelector } from '@reduxjs/toolkit';

import type { SearchResult, TextRange } from '../api';
import { normalizeForSearch } from '../i18n';
import {
  selectDocuments,
  selectMediaItems,
  selectTranscripts,
  selectVisibleConversations,
} from '../state';

const MAX_RESULTS_PER_TYPE = 20;

type CachedTitle = Pick<SearchResult, 'type' | 'id' | 'title' | 'createdAt'>;

export const selectCachedTitles = createSelector(
  [selectVisibleConversations, selectDocuments, selectTranscripts, selectMediaItems],
  (conversations, documents, transcripts, mediaItems): CachedTitle[][] => [
    conversations.map(({ id, title, updatedAt }) => ({
      type: 'conversation',
      id,
      title,
      createdAt: updatedAt,
    })),
    documents.map(({ id, fileName, createdAt }) => ({
      type: 'document',
      id,
      title: fileName,
      createdAt,
    })),
    transcripts.map(({ id, title, createdAt }) => ({ type: 'transcript', id, title, createdAt })),
    mediaItems.map(({ id, title, prompt, createdAt }) => ({
      type: 'media',
      id,
      title: title ?? prompt,
      createdAt,
    })),
  ]
);

/** Returns the ranges of `title` that match one of the normalized `terms`, in order. */
function findHighlights(title: string, terms: string[]): TextRange[] {
  // Normalization changes lengths, so each normalized code unit records its source character.
  const sourceRanges: TextRange[] = [];
  let normalizedTitle = '';
  for (const { 0: character, index: start } of title.matchAll(/[^]/gu)) {
    const normalized = character.trim() === '' ? ' ' : normalizeForSearch(character);
    normalizedTitle += normalized;
    const range = { start, end: start + character.length };
    sourceRanges.push(...Array<TextRange>(normalized.length).fill(range));
  }
  return terms
    .flatMap(term => {
      const offset = normalizedTitle.indexOf(term);
      const first = sourceRanges[offset];
      const last = sourceRanges[offset + term.length - 1];
      return first && last ? [{ start: first.start, end: last.end }] : [];
    })
    .sort((first, second) => first.start - second.start);
}

/** Finds the titles that contain every word of `query`, ignoring case and accents. */
export function searchTitles(titleGroups: CachedTitle[][], query: string): SearchResult[] {
  const terms = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return [];
  const hasAllTerms = ({ title }: CachedTitle) => {
    const normalizedTitle = normalizeForSearch(title);
    return terms.every(term => normalizedTitle.includes(term));
  };
  return titleGroups
    .flatMap(titles => titles.filter(hasAllTerms).slice(0, MAX_RESULTS_PER_TYPE))
    .map(row => ({
      ...row,
      titleHighlights: findHighlights(row.title, terms),
      snippet: '',
      snippetHighlights: [],
      messageId: null,
      page: null,
      startSec: null,
    }));
}
