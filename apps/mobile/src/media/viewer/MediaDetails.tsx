import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinDetails, spacing, Text } from '../../design';
import { useFormatters } from '../../i18n';

interface MediaDetailsProps {
  description: string;
  /** Shown before the date. */
  facts: (string | false | null)[];
  createdAt: string;
  children?: ReactNode;
}

/** The text and the next steps below a picture or a video. */
export function MediaDetails({ description, facts, createdAt, children }: MediaDetailsProps) {
  const { formatDate, formatTime } = useFormatters();
  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      <View style={styles.texts}>
        <Text testID="media-description" selectable numberOfLines={4} hasOwnDirection>
          {description}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(...facts, formatDate(createdAt), formatTime(createdAt))}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, maxHeight: '35%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  texts: { gap: spacing.xs },
});
