import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  Button,
  IconButton,
  Notice,
  radii,
  spacing,
  Text,
  useTheme,
} from '../../design';
import { PermissionNotice, type AudioRecordingControls } from '../../device';
import { MinutesCard } from './MinutesCard';

interface StartStageProps {
  recording: AudioRecordingControls;
  onImport: () => void;
}

export function StartStage({ recording, onImport }: StartStageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ringStyle = [styles.ring, { backgroundColor: applyOpacity(colors.transcribe, 0.08) }];
  return (
    <>
      <View style={styles.stage}>
        <View style={[ringStyle, styles.dial]}>
          <View style={ringStyle}>
            <IconButton
              testID="transcribe-record"
              icon={Mic}
              label={t('transcribe.record')}
              fill="transcribe"
              color="onAccent"
              size={104}
              iconSize={40}
              isDisabled={recording.status === 'starting'}
              onPress={() => void recording.start()}
            />
          </View>
        </View>
        <Text variant="heading" role="heading" isCentered>
          {t('transcribe.title')}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered style={styles.hint}>
          {t('transcribe.hint')}
        </Text>
      </View>
      {recording.isPermissionRefused && <PermissionNotice name="microphone" />}
      {recording.status === 'failed' && (
        <Notice tone="danger" message={t('transcribe.recordFailed')} />
      )}
      <Button
        testID="transcribe-import"
        variant="secondary"
        icon={FileUp}
        label={t('transcribe.import')}
        onPress={onImport}
      />
      <MinutesCard />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  ring: { padding: spacing.screen, borderRadius: radii.full },
  dial: { marginBottom: spacing.lg },
  hint: { maxWidth: 280 },
});
