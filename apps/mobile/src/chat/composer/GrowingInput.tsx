import { StyleSheet, View } from 'react-native';

import { Input, MIN_TOUCH_SIZE, Text, useHasLargeText } from '../../design';
import type { InputProps } from '../../design/Input';
import { detectTextDirection } from '../../markdown';

const MAX_LINE_COUNT = 8;
/** Eight lines of large text would not fit above the keyboard. */
const LARGE_TEXT_MAX_LINE_COUNT = 4;
/** More than eight lines hold, so that a long paste is not laid out twice. */
const MAX_MEASURED_LENGTH = 1000;
/** Gives a trailing line break a line of its own. */
const ZERO_WIDTH_SPACE = '\u200B';

/** An invisible copy of the text sets the height, so the limit is whole lines at any text size. */
export function GrowingInput({
  value,
  placeholder,
  ...props
}: InputProps & { value: string; placeholder: string }) {
  const maxLineCount = useHasLargeText() ? LARGE_TEXT_MAX_LINE_COUNT : MAX_LINE_COUNT;
  const writingDirection = detectTextDirection(value || placeholder);
  return (
    <View style={styles.container}>
      <Text aria-hidden numberOfLines={maxLineCount} style={[styles.padded, styles.invisible]}>
        {`${value.slice(0, MAX_MEASURED_LENGTH) || placeholder}${ZERO_WIDTH_SPACE}`}
      </Text>
      <Input
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        style={[StyleSheet.absoluteFill, styles.padded, { writingDirection }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  padded: { paddingTop: 10, paddingBottom: 10 },
  invisible: { opacity: 0 },
});
