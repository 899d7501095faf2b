import Copy from 'lucide-react-native/icons/copy';
import { memo, useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, radii, spacing, Text, Touchable, useTheme, type ColorName } from '../../design';
import { getLanguageLabel, highlightCode, type SyntaxRole } from '../highlightCode';
import type { CodeBlockNode } from '../nodes';
import { areGroupPropsEqual, splitIntoGroups } from './nodeGroups';
import { useCopyText } from './useCopyText';

const COLORS_BY_ROLE: Record<SyntaxRole, ColorName> = {
  comment: 'textMuted',
  function: 'chat',
  keyword: 'image',
  number: 'pdf',
  string: 'transcribe',
};

/** Matches 16 lines at a time, then each remaining line, so that an update highlights one line. */
const CHUNK_PATTERN = /(?:[^\n]*\n){16}|[^\n]*\n|[^\n]+/g;

const HighlightedCode = memo(function HighlightedCode({
  code,
  language,
}: Omit<CodeBlockNode, 'type'>) {
  const { colors } = useTheme();
  return highlightCode(code, language).map(({ text, role }, index) =>
    role ? (
      <NativeText key={index} style={{ color: colors[COLORS_BY_ROLE[role]] }}>
        {text}
      </NativeText>
    ) : (
      text
    )
  );
});

interface ChunkGroupProps {
  nodes: string[];
  language: string;
}

const ChunkGroup = memo(function ChunkGroup({ nodes, language }: ChunkGroupProps) {
  return nodes.map((code, index) => (
    <HighlightedCode key={index} code={code} language={language} />
  ));
}, areGroupPropsEqual);

interface CodeHeaderProps {
  language: string;
  /** A ref, so that the header is not rendered again as code arrives. */
  codeRef: RefObject<string>;
}

const CodeHeader = memo(function CodeHeader({ language, codeRef }: CodeHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <View style={[styles.header, { backgroundColor: colors.surfaceRaised }]}>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.language}>
        {getLanguageLabel(language)}
      </Text>
      <Touchable
        testID="code-copy"
        style={styles.copyButton}
        onPress={() => copyText(codeRef.current)}
      >
        <Icon icon={Copy} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {t('common.copy')}
        </Text>
      </Touchable>
    </View>
  );
});

export function CodeBlock({ block, isStreaming }: { block: CodeBlockNode; isStreaming: boolean }) {
  const { colors } = useTheme();
  const codeRef = useRef(block.code);
  useEffect(() => {
    codeRef.current = block.code;
  }, [block.code]);
  // Only the last chunk is highlighted again as code arrives. A comment that spans two chunks
  // gets its color when the block ends and is highlighted whole.
  const chunks = isStreaming ? (block.code.match(CHUNK_PATTERN) ?? []) : [block.code];
  return (
    <View
      testID="code-block"
      style={[
        styles.frame,
        { direction: 'ltr', backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <CodeHeader language={block.language} codeRef={codeRef} />
      <ScrollView horizontal focusable contentContainerStyle={styles.content}>
        <Text variant="code" style={styles.code}>
          {splitIntoGroups(chunks).map((nodes, index) => (
            <ChunkGroup key={index} nodes={nodes} language={block.language} />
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
  copyButton: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { paddingHorizontal: 14, paddingVertical: spacing.md },
  code: { writingDirection: 'ltr' },
});
