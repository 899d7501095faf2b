import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Header, Notice, Screen, spacing } from '../design';
import { PermissionNotice } from '../device';
import type { RootScreenProps } from '../navigation/types';
import {
  MicrophoneCard,
  RecentRecordings,
  RecorderStatusView,
  startCapture,
  useMicrophoneToggle,
} from '../recorder';
import { canTransition, selectRecorder, useAppDispatch, useAppSelector } from '../state';

export function RecorderScreen({ navigation }: RootScreenProps<'Recorder'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recorder = useAppSelector(selectRecorder);
  const microphone = useMicrophoneToggle();
  const canStart = canTransition(recorder.status, 'awaitingConsent');

  async function handleStart() {
    // After a refusal the notice explains it, and the next Start records without sound.
    if (!(await microphone.ensureAccess())) return;
    const notification = { title: t('recorder.recordingTitle'), stopLabel: t('common.stop') };
    await dispatch(startCapture({ isMicrophoneEnabled: microphone.isEnabled, notification }));
  }

  return (
    <Screen testID="recorder-screen">
      <Header title={t('tools.recorder')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <RecorderStatusView onStart={() => void handleStart()} />
        {recorder.status === 'captureFailed' && (
          <Notice
            testID="recorder-error"
            tone="danger"
            message={t(`recorder.${recorder.reason}`)}
          />
        )}
        {canStart && microphone.isPermissionMissing && <PermissionNotice name="microphone" />}
        <MicrophoneCard
          isEnabled={microphone.isEnabled}
          isLocked={!canStart}
          onChange={microphone.setEnabled}
        />
        <RecentRecordings onOpen={mediaId => navigation.navigate('MediaViewer', { mediaId })} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
});
