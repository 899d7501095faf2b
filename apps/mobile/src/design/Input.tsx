import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from './theme';
import { fonts, typography } from './tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. The frame around it shows the focus. */
export function Input({ style, ...props }: InputProps) {
  const { colors, colorScheme, isRtl } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isRtl && styles.rightToLeft,
        isRtl && !props.value && styles.rightToLeftPlaceholder,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A line height on a single-line input shifts its text down on iOS.
  input: {
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    padding: 0,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike `Text`, an input does not take its alignment from the layout direction.
  rightToLeft: { textAlign: 'right' },
  // Typed text takes its direction from its first letter, which an empty input lacks.
  rightToLeftPlaceholder: { writingDirection: 'rtl' },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
