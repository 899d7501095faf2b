import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Character } from '../api';
import { Card, ListRow, SectionLabel, spacing, Text } from '../design';
import { CharacterAvatar } from '../device';

interface CharacterProfileProps {
  character: Character;
  onSuggestionPress: (suggestion: string) => void;
}

function TextSection({ label, text }: { label: string; text: string }) {
  if (text === '') return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        <Text selectable hasOwnDirection>
          {text}
        </Text>
      </Card>
    </View>
  );
}

export function CharacterProfile({ character, onSuggestionPress }: CharacterProfileProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.identity}>
        <CharacterAvatar character={character} size={112} />
        <Text variant="heading" role="heading" isCentered>
          {character.name}
        </Text>
        {character.description !== '' && (
          <Text color="textSecondary" isCentered>
            {character.description}
          </Text>
        )}
      </View>
      <TextSection label={t('characters.fields.greeting')} text={character.greeting} />
      {/* A built-in persona is an instruction to the model, and is not translated. */}
      {!character.isBuiltIn && (
        <TextSection label={t('characters.fields.persona')} text={character.persona} />
      )}
      {character.suggestions.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>{t('characters.suggestions')}</SectionLabel>
          <Card isList>
            {character.suggestions.map(suggestion => (
              <ListRow
                key={suggestion}
                title={suggestion}
                hasChevron
                onPress={() => onSuggestionPress(suggestion)}
              />
            ))}
          </Card>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.screen },
  identity: { alignItems: 'center', gap: spacing.sm },
  section: { gap: spacing.sm },
});
