import { useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { spacing, Text, useTheme } from '../../design';
import type { TextBlockNode } from '../nodes';
import { detectBlockDirection, getDirectionStyle } from '../textDirection';
import { CitationScope } from './CitationScope';
import { InlineList } from './Inline';
import { MarkdownContext } from './MarkdownContext';

const CURSOR = '\u00A0●';

interface TextBlockProps {
  block: TextBlockNode;
  hasCursor: boolean;
}

export function TextBlock({ block, hasCursor }: TextBlockProps) {
  const { colors } = useTheme();
  const { textAccessibilityProps } = useContext(MarkdownContext);
  const isHeading = block.headingLevel !== null;
  const headingVariant = block.headingLevel === 1 ? 'heading' : 'subheading';
  return (
    <CitationScope block={block}>
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? headingVariant : 'body'}
        style={[isHeading && styles.heading, getDirectionStyle(detectBlockDirection(block))]}
        {...textAccessibilityProps}
      >
        <InlineList nodes={block.children} isBold={isHeading} />
        {hasCursor && (
          <NativeText aria-hidden style={[styles.cursor, { color: colors.accent }]}>
            {CURSOR}
          </NativeText>
        )}
      </Text>
    </CitationScope>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, letterSpacing: 0 },
  cursor: { fontSize: 13 },
});
