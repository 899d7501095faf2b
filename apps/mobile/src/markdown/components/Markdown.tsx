import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design';
import { EMPTY_MARKDOWN, updateMarkdown, type ParsedMarkdown } from '../parser/parseMarkdown';
import { BlockList } from './Block';
import { MarkdownContext, type MarkdownOptions } from './MarkdownContext';

interface MarkdownProps extends MarkdownOptions {
  text: string;
  /** Holds back unfinished syntax at the end of `text`, and shows a cursor there. */
  isStreaming?: boolean;
}

function useParsedMarkdown(text: string, isStreaming: boolean): ParsedMarkdown {
  const [state, setState] = useState(() => ({
    text,
    isStreaming,
    parsed: updateMarkdown(EMPTY_MARKDOWN, text, isStreaming),
  }));
  if (state.text === text && state.isStreaming === isStreaming) return state.parsed;
  const parsed = updateMarkdown(state.parsed, text, isStreaming);
  setState({ text, isStreaming, parsed });
  return parsed;
}

export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
  citationRenderer,
  textAccessibilityProps,
}: MarkdownProps) {
  const { blocks } = useParsedMarkdown(text, isStreaming);
  const options = useMemo(
    () => ({ citationRenderer, textAccessibilityProps }),
    [citationRenderer, textAccessibilityProps]
  );
  return (
    <MarkdownContext value={options}>
      <View style={styles.blocks}>
        <BlockList blocks={blocks} hasCursor={isStreaming} />
      </View>
    </MarkdownContext>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
