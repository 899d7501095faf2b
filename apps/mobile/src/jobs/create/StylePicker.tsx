import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageStyle } from '../../api';
import {
  applyOpacity,
  Artwork,
  ChipRow,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../design';
import { OptionGroup } from './OptionGroup';
import { STYLE_PRESETS } from './stylePresets';

const OPTIONS = [{ style: null, palette: null }, ...STYLE_PRESETS];

interface StylePickerProps {
  value: ImageStyle | null;
  onChange: (value: ImageStyle | null) => void;
}

export function StylePicker({ value, onChange }: StylePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <OptionGroup label={t('create.style')}>
      <View style={styles.fullBleed}>
        <ChipRow isScrollable>
          {OPTIONS.map(({ style, palette }) => {
            const isSelected = style === value;
            const name = style ?? 'none';
            const color = isSelected ? 'accent' : 'textMuted';
            return (
              <Touchable
                key={name}
                testID={`style-${name}`}
                role="radio"
                aria-checked={isSelected}
                style={styles.option}
                onPress={() => onChange(style)}
              >
                <View
                  style={[styles.preview, { backgroundColor: applyOpacity(colors[color], 0.1) }]}
                >
                  {palette ? (
                    <Artwork seed={name} palette={palette} />
                  ) : (
                    <Icon icon={Ban} color={color} />
                  )}
                  {isSelected && (
                    <View
                      style={[
                        StyleSheet.absoluteFill,
                        styles.selection,
                        { borderColor: colors.accent },
                      ]}
                    />
                  )}
                </View>
                <Text variant="caption" font={isSelected ? 'semibold' : 'regular'} color={color}>
                  {t(`create.styles.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </ChipRow>
      </View>
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.screen },
  option: { alignItems: 'center', gap: 6 },
  preview: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  selection: { borderWidth: 2, borderRadius: radii.control },
});
