import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ConfirmDialog,
  IconButton,
  joinDetails,
  ListRow,
  SectionLabel,
  TintedIcon,
} from '../../design';
import { useFormatters } from '../../i18n';
import {
  isJobActive,
  selectAudioRecordings,
  selectJobById,
  useAppDispatch,
  useAppSelector,
  type AudioRecording,
} from '../../state';
import { deleteAudioRecording } from './recordingStorage';

interface DeviceRecordingsProps {
  onSelect: (recording: AudioRecording) => void;
}

function RecordingRow({
  recording,
  onSelect,
}: DeviceRecordingsProps & { recording: AudioRecording }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => selectJobById(state, recording.jobId));
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const isTranscribing = job !== undefined && isJobActive(job);
  const isTranscribed = job?.status === 'succeeded';

  // The transcript keeps the audio from here on.
  useEffect(() => {
    if (isTranscribed) void dispatch(deleteAudioRecording(recording));
  }, [dispatch, isTranscribed, recording]);

  return (
    <>
      <ListRow
        testID="device-recording"
        leading={<TintedIcon icon={Mic} color="transcribe" />}
        title={t('recorder.name', { date: formatDate(recording.createdAt) })}
        subtitle={joinDetails(
          formatTime(recording.createdAt),
          formatDuration(recording.durationSec),
          isTranscribing && t('transcribe.inProgress')
        )}
        isDisabled={isTranscribing}
        trailing={
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            color="textMuted"
            onPress={() => setIsDeleteVisible(true)}
          />
        }
        onPress={() => onSelect(recording)}
      />
      <ConfirmDialog
        isVisible={isDeleteVisible}
        title={t('transcribe.deleteTitle')}
        message={t('transcribe.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => void dispatch(deleteAudioRecording(recording))}
        onClose={() => setIsDeleteVisible(false)}
      />
    </>
  );
}

/** The recordings that have no transcript yet. */
export function DeviceRecordings({ onSelect }: DeviceRecordingsProps) {
  const { t } = useTranslation();
  const recordings = useAppSelector(selectAudioRecordings);
  if (recordings.length === 0) return null;
  return (
    <View>
      <SectionLabel>{t('transcribe.onDevice')}</SectionLabel>
      {recordings.map(recording => (
        <RecordingRow key={recording.id} recording={recording} onSelect={onSelect} />
      ))}
    </View>
  );
}
