import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { fonts, typography, type FontName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font. */
  font?: FontName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a running timer does not move. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  font,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors, isRtl } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        // Letter spacing breaks the joins of Arabic script.
        isRtl && { letterSpacing: 0 },
        font && { fontFamily: fonts[font] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
