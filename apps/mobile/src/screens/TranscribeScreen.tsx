import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Job } from '../api';
import { Header, Notice, Screen, spacing } from '../design';
import { useAudioRecording } from '../device';
import type { RootScreenProps } from '../navigation/types';
import {
  DeviceRecordings,
  MAX_AUDIO_SEC,
  RecentTranscripts,
  RecordingStage,
  SourceReview,
  StartStage,
  useAudioSource,
} from '../transcripts';

export function TranscribeScreen({ navigation, route }: RootScreenProps<'Transcribe'>) {
  const { t } = useTranslation();
  const selection = useAudioSource(route.params ?? {});
  const recording = useAudioRecording({
    // The limit is checked on each progress event, so the recording ends slightly after it.
    maxDurationSec: MAX_AUDIO_SEC - 1,
    notification: { title: t('recorder.recordingTitle'), stopLabel: t('common.stop') },
    onFinish: recorded => void selection.keepRecordedAudio(recorded),
  });

  function handleSubmitted(job: Job) {
    selection.clearSource();
    // An upload continues after the user has left, and its job then ends with a toast.
    if (navigation.isFocused()) navigation.navigate('JobProgress', { jobId: job.id });
  }

  function renderStage() {
    if (recording.status === 'recording' || recording.status === 'paused') {
      return <RecordingStage recording={recording} />;
    }
    if (selection.source) {
      return (
        <SourceReview
          source={selection.source}
          onSubmitted={handleSubmitted}
          onClose={selection.clearSource}
        />
      );
    }
    return (
      <>
        <StartStage recording={recording} onImport={() => void selection.importFile()} />
        <DeviceRecordings onSelect={selection.selectRecording} />
        <RecentTranscripts
          onOpen={transcriptId => navigation.navigate('Transcript', { transcriptId })}
        />
      </>
    );
  }

  return (
    <Screen testID="transcribe-screen">
      <Header title={t('tools.transcribe')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {selection.errorMessage && (
          <Notice testID="transcribe-error" tone="danger" message={selection.errorMessage} />
        )}
        {renderStage()}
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
