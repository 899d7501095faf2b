import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { fonts, typography, type FontName, type TextVariant } from './tokens';

/** Arabic, the Indic scripts and Thai. Letter spacing breaks their joins, and tight lines clip them. */
const JOINED_SCRIPT_PATTERN = /[\u0600-\u0E7F]/;
const JOINED_SCRIPT_LINE_SPACING = 1.5;
const SOFT_HYPHEN = '\u00AD';

/** A heading grows by as many points as body text, so it stays larger and its words still fit. */
function getMaxMultiplier(fontSize: number, fontScale: number): number | undefined {
  if (fontSize < typography.heading.fontSize || fontScale <= 1) return undefined;
  return 1 + ((fontScale - 1) * typography.body.fontSize) / fontSize;
}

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
  const { colors, isRtl, fontScale } = useTheme();
  const content = typeof props.children === 'string' ? props.children : '';
  const hasJoinedScript = JOINED_SCRIPT_PATTERN.test(content);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxMultiplier(fontSize, fontScale)}
      // Android ignores soft hyphens while hyphenation is off.
      android_hyphenationFrequency={content.includes(SOFT_HYPHEN) ? 'normal' : undefined}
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
