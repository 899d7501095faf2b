import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, radii, spacing, Text, Touchable, useTheme, type ColorName } from '../../design';
import { getLanguageLabel, highlightCode, type CodeSpan, type SyntaxRole } from '../highlightCode';
import type { CodeBlockNode } from '../nodes';
import { useCopyText } from './useCopyText';

const COLORS_BY_ROLE: Record<SyntaxRole, ColorName> = {
  comment: 'textMuted',
  function: 'chat',
  keyword: 'image',
  number: 'pdf',
  string: 'transcribe',
};

const SPANS_PER_GROUP = 40;

function groupSpans(spans: CodeSpan[]): CodeSpan[][] {
  return Array.from({ length: Math.ceil(spans.length / SPANS_PER_GROUP) }, (_, index) =>
    spans.slice(index * SPANS_PER_GROUP, (index + 1) * SPANS_PER_GROUP)
  );
}

function areSpansEqual(first: CodeSpan[], second: CodeSpan[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ text, role }, index) => text === second[index]?.text && role === second[index].role
    )
  );
}

/** Compared by value, so that only the last group renders while the code streams. */
const SpanGroup = memo(
  function SpanGroup({ spans }: { spans: CodeSpan[] }) {
    const { colors } = useTheme();
    return spans.map(({ text, role }, index) =>
      role ? (
        <NativeText key={index} style={{ color: colors[COLORS_BY_ROLE[role]] }}>
          {text}
        </NativeText>
      ) : (
        text
      )
    );
  },
  (previous, next) => areSpansEqual(previous.spans, next.spans)
);

export function CodeBlock({ block }: { block: CodeBlockNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <View
      testID="code-block"
      style={[
        styles.frame,
        { direction: 'ltr', backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={[styles.header, { backgroundColor: colors.surfaceRaised }]}>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.language}>
          {getLanguageLabel(block.language)}
        </Text>
        <Touchable
          testID="code-copy"
          style={styles.copyButton}
          onPress={() => copyText(block.code)}
        >
          <Icon icon={Copy} size={14} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t('common.copy')}
          </Text>
        </Touchable>
      </View>
      <ScrollView horizontal focusable contentContainerStyle={styles.content}>
        <Text variant="code" style={styles.code}>
          {groupSpans(highlightCode(block.code, block.language)).map((spans, index) => (
            <SpanGroup key={index} spans={spans} />
          ))}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  language: { flexShrink: 1 },
  copyButton: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -spacing.xs },
  content: { paddingHorizontal: 14, paddingVertical: spacing.md },
  code: { writingDirection: 'ltr' },
});
