import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input, LeftToRightRow, radii, spacing, Text, useTheme } from '../design';
import { CODE_LENGTH, normalizeCode } from './signInInput';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One text input drawn as six cells, so that paste and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getBorderColor(index: number): string {
    if (hasError) return colors.danger;
    return index === code.length ? colors.accent : colors.border;
  }

  return (
    <View>
      <LeftToRightRow aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </LeftToRightRow>
      <Input
        testID="code-input"
        aria-label={t('auth.code')}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(normalizeCode(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // Android can ignore a transparent text color, and iOS sends no touches below an opacity of 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
