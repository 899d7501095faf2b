import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FormScrollView, Icon, ListRow, SearchField, spacing, Text } from '../design';
import { type Language, LANGUAGES, type LanguageTag, normalizeForSearch } from '../i18n';

interface LanguageListProps {
  selectedTag: LanguageTag;
  onSelect: (tag: LanguageTag) => void;
}

/** Puts the language of `firstTag` at the top, and the others in English alphabetical order. */
function sortLanguages(firstTag: LanguageTag): Language[] {
  const getSortKey = ({ tag, englishName }: Language): string =>
    tag === firstTag ? '' : englishName;
  return [...LANGUAGES].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second))
  );
}

export function LanguageList({ selectedTag, onSelect }: LanguageListProps) {
  const { t } = useTranslation();
  const [languages] = useState(() => sortLanguages(selectedTag));
  const [query, setQuery] = useState('');
  const matches = languages.filter(({ nativeName, englishName }) =>
    normalizeForSearch(`${nativeName} ${englishName}`).includes(normalizeForSearch(query))
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="language-search"
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FormScrollView>
        {matches.length === 0 ? (
          <Text color="textMuted" isCentered style={styles.noMatch}>
            {t('settings.noLanguage')}
          </Text>
        ) : (
          <Card isList role="radiogroup" aria-label={t('settings.language')}>
            {matches.map(({ tag, nativeName, englishName }) => (
              <ListRow
                key={tag}
                testID={`language-${tag}`}
                role="radio"
                aria-checked={tag === selectedTag}
                title={nativeName}
                value={englishName === nativeName ? undefined : englishName}
                trailing={tag === selectedTag && <Icon icon={Check} color="accent" />}
                onPress={() => onSelect(tag)}
              />
            ))}
          </Card>
        )}
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  noMatch: { paddingVertical: spacing.xxl },
});
