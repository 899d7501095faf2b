import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextRange } from '../api';
import { applyOpacity, Text, useTheme, type TextProps } from '../design';

const HIGHLIGHT_OPACITY = 0.24;

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order of their start. They may overlap. */
  ranges: TextRange[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps) {
  const { colors } = useTheme();
  const style = {
    color: colors.text,
    backgroundColor: applyOpacity(colors.accent, HIGHLIGHT_OPACITY),
  };
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const range of ranges) {
    if (range.end <= offset) continue;
    const start = Math.max(range.start, offset);
    parts.push(
      text.slice(offset, start),
      <NativeText key={start} testID="search-highlight" style={style}>
        {text.slice(start, range.end)}
      </NativeText>
    );
    offset = range.end;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}
