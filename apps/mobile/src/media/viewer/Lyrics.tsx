import { StyleSheet, View } from 'react-native';

import { Card, SectionLabel, spacing, Text } from '../../design';
import { parseLyrics } from './parseLyrics';

export function Lyrics({ lyrics }: { lyrics: string }) {
  return (
    <Card testID="lyrics" style={styles.card}>
      {parseLyrics(lyrics).map(({ label, lines }, index) => (
        <View key={index} style={styles.section}>
          {label !== null && <SectionLabel style={styles.text}>{label}</SectionLabel>}
          {lines.length > 0 && (
            <Text selectable font="semibold" style={styles.text}>
              {lines.join('\n')}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  section: { gap: spacing.xs },
  text: { writingDirection: 'auto' },
});
