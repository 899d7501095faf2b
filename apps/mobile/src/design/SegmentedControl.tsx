import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './windowSize';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment gets `<testID>-<value>`. */
  testID?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  testID = 'segment',
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="tab"
            aria-selected={isSelected}
            style={[styles.target, hasLargeText ? styles.labelWidth : styles.equalWidth]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.background }]}>
              <Text
                variant="secondary"
                font="semibold"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  target: { padding: SEGMENT_INSET },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
});
