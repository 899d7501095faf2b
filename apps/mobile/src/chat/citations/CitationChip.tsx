import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, spacing, Text, Touchable, useTheme } from '../../design';
import { useFormatters } from '../../i18n';
import type { Citation } from '../../markdown';

interface CitationChipProps {
  citation: Citation;
  isDisabled: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

/**
 * Sits inside a line of text. `hitSlop` extends it to 44 points, but not beyond the paragraph or
 * under another chip, so the answer's menu lists each citation too.
 */
export function CitationChip({ citation, isExpanded, ...props }: CitationChipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const isPage = citation.type === 'page';
  const color = isPage ? 'pdf' : 'transcribe';
  const fill = isExpanded ? colors[color] : applyOpacity(colors[color], 0.12);
  return (
    <View style={styles.inline}>
      <View style={styles.baselineAnchor} />
      <Touchable
        testID="citation-chip"
        aria-label={isPage ? t('chat.page', { page: citation.page }) : undefined}
        aria-expanded={isExpanded}
        hitSlop={{ top: spacing.md, bottom: spacing.md }}
        style={[styles.chip, { backgroundColor: fill }]}
        {...props}
      >
        <Text variant="caption" font="bold" color={isExpanded ? 'background' : color} isCentered>
          {isPage ? t('chat.pageChip', { page: citation.page }) : formatDuration(citation.startSec)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // An inline view rests on the text baseline; the offset centers it on the line.
  inline: { flexDirection: 'row', marginTop: -spacing.xs, transform: [{ translateY: spacing.xs }] },
  baselineAnchor: { width: 2 },
  chip: {
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
