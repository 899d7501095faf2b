import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, Button, Card, Text, useTheme } from '../../design';
import { detectTextDirection, getDirectionStyle } from '../../markdown';
import { findExcerpt } from './findExcerpt';

interface PassageCardProps {
  page: number;
  passage: string;
  /** The text of the answer that cites the page. */
  claim: string;
  onOpenPage: () => void;
}

export function PassageCard({ page, passage, claim, onOpenPage }: PassageCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { before, match, after } = findExcerpt(passage, claim);
  const directionStyle = getDirectionStyle(detectTextDirection(passage));
  return (
    <Card
      testID="passage-card"
      style={[styles.card, { borderColor: applyOpacity(colors.pdf, 0.5) }]}
    >
      <View style={styles.header}>
        <Text variant="label" color="pdf">
          {t('chat.page', { page })}
        </Text>
        <Button
          testID="passage-open-page"
          variant="text"
          size="small"
          label={t('chat.openPage')}
          onPress={onOpenPage}
        />
      </View>
      <Text variant="secondary" color="textMuted" style={directionStyle}>
        {before}
        <Text
          variant="secondary"
          style={[directionStyle, { backgroundColor: applyOpacity(colors.pdf, 0.2) }]}
        >
          {match}
        </Text>
        {after}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
