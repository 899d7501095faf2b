import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchResult, SearchResultType } from '../api';
import { Button, SectionLabel, spacing } from '../design';
import { ResultRow } from './ResultRow';

const COLLAPSED_RESULT_COUNT = 3;
const TITLE_KEYS = {
  conversation: 'chatList.title',
  document: 'documents.title',
  transcript: 'library.filters.transcript',
  media: 'tabs.library',
} as const;

interface ResultGroupProps {
  type: SearchResultType;
  results: SearchResult[];
  /** True when other groups need room on the screen. */
  isCollapsible: boolean;
}

export function ResultGroup({ type, results, isCollapsible }: ResultGroupProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded && results.length > COLLAPSED_RESULT_COUNT;
  const visibleResults = isCollapsed ? results.slice(0, COLLAPSED_RESULT_COUNT) : results;
  return (
    <View testID={`search-group-${type}`}>
      <View style={styles.heading}>
        <SectionLabel style={styles.label}>{t(TITLE_KEYS[type])}</SectionLabel>
        {isCollapsed && (
          <Button
            testID={`search-expand-${type}`}
            variant="text"
            size="small"
            label={t('common.seeAll')}
            style={styles.expand}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {visibleResults.map(result => (
        <ResultRow
          key={[result.id, result.messageId, result.page, result.startSec].join()}
          result={result}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xl },
  label: { flex: 1 },
  expand: { marginVertical: -10 },
});
