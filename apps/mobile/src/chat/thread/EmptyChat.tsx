import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, radii, spacing, Text, Touchable, useTheme } from '../../design';
import { ConversationAvatar } from '../ConversationAvatar';
import type { ChatSubject } from '../useChatSubject';

interface EmptyChatProps {
  subject: ChatSubject;
  canSend: boolean;
  onSuggestionPress: (suggestion: string) => void;
}

export function EmptyChat({ subject, canSend, onSuggestionPress }: EmptyChatProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, character } = subject;
  const isPlainChat = kind === 'chat';
  const title = isPlainChat ? subject.characterNameSnapshot : t(`chat.placeholder.${kind}`);
  const greeting = isPlainChat ? character?.greeting : t(`chat.sourceHint.${kind}`);
  const suggestions = isPlainChat && character ? character.suggestions : [];
  return (
    <ScrollView
      testID="empty-chat"
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.introduction}>
        <ConversationAvatar conversation={subject} size={76} />
        <Text variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {greeting}
        </Text>
      </View>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion}
          testID="suggestion"
          isDisabled={!canSend}
          style={[
            styles.suggestion,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
          onPress={() => onSuggestionPress(suggestion)}
        >
          <Text variant="secondary" style={styles.suggestionText}>
            {suggestion}
          </Text>
          <Icon icon={ArrowUpRight} size={16} color="textMuted" isDirectional />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  suggestionText: { flex: 1 },
});
