import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';
import { Icon, type IconComponent } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { useHasLargeText } from './windowSize';

const MULTILINE_MIN_HEIGHT = 100;

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only, and moves the counter inside the frame. */
  isLabelHidden?: boolean;
  /** Shows a counter. Longer text is not truncated: the form refuses it, so nothing is lost. */
  maxCodePoints?: number;
  error?: string | null;
  icon?: IconComponent;
  /** Shown inside the frame, below the text. */
  footer?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  maxCodePoints,
  placeholder,
  error,
  icon,
  footer,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, fontScale } = useTheme();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const counter = maxCodePoints !== undefined && (
    <CharacterCounter text={props.value} maxCodePoints={maxCodePoints} />
  );
  // Large text moves the counter to a line of its own.
  const fillStyle = hasLargeText ? styles.fullWidth : styles.fill;
  const innerCounter = isLabelHidden && counter;
  const errorText = error ? <ErrorText message={error} /> : null;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.counterRow}>
          <Text variant="label" color="textMuted" style={fillStyle}>
            {label}
          </Text>
          {counter}
        </View>
      )}
      {/* The frame would cut a large placeholder, and push the error out of view. */}
      {hasLargeText && placeholder ? (
        <Text variant="secondary" color="textMuted">
          {placeholder}
        </Text>
      ) : null}
      {hasLargeText && errorText}
      <View
        style={[
          styles.frame,
          props.multiline && styles.multilineFrame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <View style={styles.row}>
          {icon && !hasLargeText && <Icon icon={icon} color="textMuted" />}
          <Input
            aria-label={label}
            placeholder={hasLargeText ? undefined : placeholder}
            style={[
              styles.input,
              props.multiline && [
                styles.multilineInput,
                { minHeight: MULTILINE_MIN_HEIGHT * fontScale },
              ],
              style,
            ]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
        </View>
        {(footer || innerCounter) && (
          <View style={[styles.counterRow, styles.footer]}>
            <View style={[styles.row, fillStyle]}>{footer}</View>
            {innerCounter && <View style={styles.innerCounter}>{innerCounter}</View>}
          </View>
        )}
      </View>
      {!hasLargeText && errorText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  counterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  frame: { borderWidth: 1, borderRadius: radii.control, paddingHorizontal: spacing.lg },
  multilineFrame: { borderRadius: radii.card },
  input: { flex: 1, minHeight: 50 },
  multilineInput: { maxHeight: 240, paddingTop: 14, paddingBottom: spacing.sm },
  innerCounter: { alignSelf: 'flex-end', minHeight: 32, justifyContent: 'center' },
  footer: { minHeight: MIN_TOUCH_SIZE, paddingBottom: spacing.md },
});
