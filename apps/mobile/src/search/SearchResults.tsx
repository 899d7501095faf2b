import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState, ErrorState, Notice, SkeletonRows, spacing } from '../design';
import { useErrorMessage } from '../i18n';
import { selectIsOffline, useAppSelector } from '../state';
import { ResultGroup } from './ResultGroup';
import { useSearch, type SearchState } from './useSearch';

const ILLUSTRATION_TOOLS = ['pdf', 'chat', 'transcribe'] as const;

function SearchContent({ search }: { search: SearchState }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  switch (search.status) {
    case 'idle':
      return (
        <EmptyState testID="search-hint" tools={ILLUSTRATION_TOOLS} message={t('search.hint')} />
      );
    case 'loading':
      return <SkeletonRows />;
    case 'failed':
      return <ErrorState message={getErrorMessage(search.error)} onRetry={search.retry} />;
  }

  const { query, results } = search;
  if (results.length === 0) {
    const message = t('search.noResults', { query });
    return (
      <EmptyState testID="search-empty" tools={ILLUSTRATION_TOOLS} message={message} isAnnounced />
    );
  }
  const types = [...new Set(results.map(result => result.type))];
  return types.map(type => (
    <ResultGroup
      key={`${type}/${query}`}
      type={type}
      results={results.filter(result => result.type === type)}
      isCollapsible={types.length > 1}
    />
  ));
}

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const search = useSearch(text);
  const isOffline = useAppSelector(selectIsOffline);
  const hasResults = search.status === 'ready' && search.results.length > 0;
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !hasResults && styles.message]}
    >
      {isOffline && <Notice testID="search-titles-only" message={t('search.titlesOnly')} />}
      <SearchContent search={search} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  // Centers a message in the upper half of the screen, which the keyboard leaves free.
  message: { minHeight: '55%' },
});
