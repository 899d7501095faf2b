import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, spacing, Switch, TintedIcon } from '../design';

interface MicrophoneCardProps {
  isEnabled: boolean;
  isLocked: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function MicrophoneCard({ isEnabled, isLocked, onChange }: MicrophoneCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('recorder.microphone')}
        subtitle={t('recorder.microphoneHint')}
        leading={<TintedIcon icon={isEnabled ? Mic : MicOff} color="recorder" size={46} />}
        trailing={
          <Switch
            testID="recorder-microphone"
            label={t('recorder.microphone')}
            value={isEnabled}
            isDisabled={isLocked}
            onValueChange={onChange}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
