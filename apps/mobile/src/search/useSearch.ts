import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useSearchAccountQuery, type SearchResult } from '../api';
import { selectIsOffline, useAppSelector } from '../state';
import { searchTitles, selectCachedTitles } from './searchTitles';

export const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 200;

export type SearchState =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; query: string; results: SearchResult[] };

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** Searches on the server, or in the cached titles while offline. */
export function useSearch(text: string): SearchState {
  const navigation = useNavigation();
  const query = useDebouncedValue(text.trim());
  const isOffline = useAppSelector(selectIsOffline);
  const cachedTitles = useAppSelector(selectCachedTitles);
  const skip = query === '' || isOffline;
  const { data, error, isFetching, refetch } = useSearchAccountQuery(query, { skip });
  const offlineResults = useMemo(
    () => (isOffline ? searchTitles(cachedTitles, query) : null),
    [cachedTitles, isOffline, query]
  );

  // The user may have deleted a result on the screen that it opened.
  useEffect(
    () => (skip ? undefined : navigation.addListener('focus', () => void refetch())),
    [navigation, refetch, skip]
  );

  if (text.trim() === '') return { status: 'idle' };
  if (query === '') return { status: 'loading' };
  if (offlineResults) return { status: 'ready', query, results: offlineResults };
  if (error && !isFetching) return { status: 'failed', error, retry: refetch };
  // The results of the previous query stay while the next ones load.
  if (!data || (isFetching && data.items.length === 0)) return { status: 'loading' };
  return { status: 'ready', query, results: data.items };
}
