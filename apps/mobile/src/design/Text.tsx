import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { fonts, typography, type FontName, type TextVariant } from './tokens';

/** Arabic, the Indic scripts and Thai. Letter spacing breaks their joins, and tight lines clip them. */
const JOINED_SCRIPT_PATTERN = /[\u0600-\u0E7F]/;
const JOINED_SCRIPT_LINE_SPACING = 1.5;
/** Headings are large already. At twice their size, long words would not fit on a line. */
const HEADING_MAX_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font. */
  font?: FontName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a running timer does not move. */
  isTabular?: boolean;
  /**
   * For users' text in a column. It takes its direction from its own letters, so that truncation
   * removes its end, and it stays at the start side of the column.
   */
  hasOwnDirection?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  font,
  isCentered,
  isTabular,
  hasOwnDirection,
  style,
  ...props
}: TextProps) {
  const { colors, isRtl } = useTheme();
  const hasJoinedScript =
    typeof props.children === 'string' && JOINED_SCRIPT_PATTERN.test(props.children);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        fontSize >= typography.heading.fontSize ? HEADING_MAX_SCALE : undefined
      }
      style={[
        typography[variant],
        { color: colors[color] },
        hasOwnDirection ? styles.ownDirection : { writingDirection: isRtl ? 'rtl' : 'ltr' },
        hasJoinedScript && {
          letterSpacing: 0,
          lineHeight: Math.max(lineHeight, fontSize * JOINED_SCRIPT_LINE_SPACING),
        },
        font && { fontFamily: fonts[font] },
        isCentered && { textAlign: 'center', maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ownDirection: { alignSelf: 'flex-start', maxWidth: '100%' },
});
