import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../design';
import { OptionGroup } from './OptionGroup';

const DURATIONS_SEC = [5, 10] as const;

interface LengthPickerProps {
  value: number;
  onChange: (durationSec: (typeof DURATIONS_SEC)[number]) => void;
}

export function LengthPicker({ value, onChange }: LengthPickerProps) {
  const { t } = useTranslation();
  return (
    <OptionGroup label={t('create.length')}>
      <ChipRow>
        {DURATIONS_SEC.map(seconds => (
          <Chip
            key={seconds}
            testID={`length-${seconds}`}
            label={t('create.seconds', { seconds })}
            isSelected={seconds === value}
            style={styles.option}
            onPress={() => onChange(seconds)}
          />
        ))}
      </ChipRow>
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
