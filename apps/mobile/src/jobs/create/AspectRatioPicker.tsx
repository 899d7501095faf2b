import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AspectRatio } from '../../api';
import {
  applyOpacity,
  radii,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '../../design';
import { parseAspectRatio } from '../aspectRatios';
import { OptionGroup } from './OptionGroup';

/** The side of the square outline. Every other outline has the same area. */
const OUTLINE_SIZE = 21;

interface AspectRatioPickerProps<Option> {
  options: readonly Option[];
  value: Option;
  onChange: (value: Option) => void;
}

export function AspectRatioPicker<Option extends AspectRatio>({
  options,
  value,
  onChange,
}: AspectRatioPickerProps<Option>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const selectedStyle = {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.1),
  };
  return (
    <OptionGroup label={t('create.shape')}>
      <View style={styles.row}>
        {options.map(option => {
          const isSelected = option === value;
          const color = isSelected ? 'accent' : 'textMuted';
          const stretch = Math.sqrt(parseAspectRatio(option));
          return (
            <Touchable
              key={option}
              testID={`shape-${option}`}
              role="radio"
              aria-checked={isSelected}
              style={[
                styles.option,
                hasLargeText && styles.wideOption,
                isSelected ? selectedStyle : { borderColor: colors.border },
              ]}
              onPress={() => onChange(option)}
            >
              <View style={styles.outlineBox}>
                <View
                  style={[
                    styles.outline,
                    {
                      width: OUTLINE_SIZE * stretch,
                      height: OUTLINE_SIZE / stretch,
                      borderColor: colors[color],
                    },
                  ]}
                />
              </View>
              <Text variant="caption" font="semibold" color={color}>
                {option}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  wideOption: { minWidth: '30%' },
  outlineBox: { height: 30, justifyContent: 'center' },
  outline: { borderWidth: 2, borderRadius: 5 },
});
