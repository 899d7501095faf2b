import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, spacing, Text } from '../design';
import { detectTextDirection } from '../markdown';

export function PageText({ text }: { text: string }) {
  const { t } = useTranslation();
  if (text === '')
    return <EmptyState tools={['image', 'pdf', 'chat']} message={t('documents.noText')} />;
  return (
    <ScrollView testID="page-text" contentContainerStyle={styles.content}>
      {text.split('\n').map((paragraph, index) => {
        const direction = detectTextDirection(paragraph);
        return (
          <Text
            key={index}
            selectable
            style={direction && { direction, writingDirection: direction }}
          >
            {paragraph}
          </Text>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
