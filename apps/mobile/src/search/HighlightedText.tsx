import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextRange } from '../api';
import { applyOpacity, Text, useTheme, type TextProps } from '../design';
import { detectTextDirection } from '../markdown';

const HIGHLIGHT_OPACITY = 0.24;

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order of their start. They may overlap. */
  ranges: TextRange[];
}

export function HighlightedText({ text, ranges, style, ...props }: HighlightedTextProps) {
  const { colors } = useTheme();
  const direction = detectTextDirection(text);
  const highlightStyle = {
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
      <NativeText key={start} testID="search-highlight" style={highlightStyle}>
        {text.slice(start, range.end)}
      </NativeText>
    );
    offset = range.end;
  }
  return (
    <Text style={[direction && { direction, writingDirection: direction }, style]} {...props}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}
