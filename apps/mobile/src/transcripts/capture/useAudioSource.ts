import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMaxFileBytes } from '../../api';
import { useLatest } from '../../device';
import { useFormatters } from '../../i18n';
import { useServices, type RecordedAudio } from '../../native';
import {
  selectRecordingById,
  useAppDispatch,
  useAppSelector,
  type AudioRecording,
} from '../../state';
import type { AudioSource } from './audioSource';
import { storeAudioRecording } from './recordingStorage';

interface AudioSourceOptions {
  /** A screen recording to start with. */
  recordingId?: string;
  /** Opens the file picker at once. */
  shouldPick?: boolean;
}

interface AudioSourceSelection {
  source: AudioSource | null;
  errorMessage: string | null;
  importFile(): Promise<void>;
  selectRecording(recording: AudioRecording): void;
  keepRecordedAudio(recorded: RecordedAudio): Promise<void>;
  clearSource(): void;
}

/** Tracks the audio that the user has recorded, imported or chosen from the device's list. */
export function useAudioSource({
  recordingId,
  shouldPick,
}: AudioSourceOptions): AudioSourceSelection {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { audioPlayer, filePicker, files } = useServices();
  const dispatch = useAppDispatch();
  const screenRecording = useAppSelector(state => selectRecordingById(state, recordingId ?? ''));

  const formatTitle = (createdAt: string | Date) =>
    t('recorder.name', { date: formatDate(createdAt) });
  const toSource = (recording: Pick<AudioRecording, 'createdAt' | 'durationSec' | 'file'>) => ({
    title: formatTitle(recording.createdAt),
    file: files.resolveFile(recording.file),
    durationSec: recording.durationSec,
  });

  const [source, setSource] = useState<AudioSource | null>(
    screenRecording ? toSource(screenRecording) : null
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectRecording(recording: AudioRecording) {
    setErrorMessage(null);
    setSource({ ...toSource(recording), audioRecordingId: recording.id });
  }

  async function keepRecordedAudio(recorded: RecordedAudio) {
    const recording = await dispatch(storeAudioRecording(recorded));
    if (recording) return selectRecording(recording);
    // The cached file can still be transcribed or shared from this screen.
    setErrorMessage(t('transcribe.notStored'));
    setSource({ ...recorded, title: formatTitle(new Date()) });
  }

  async function importFile() {
    setErrorMessage(null);
    const result = await filePicker.pickFile('audio', getMaxFileBytes('audio'));
    if (result.status === 'canceled') return;
    if (result.status === 'tooLarge') return setErrorMessage(t('transcribe.tooLarge'));
    if (result.status === 'failed') return setErrorMessage(t('transcribe.pickFailed'));
    const { file } = result;
    setSource({ title: file.name, file, durationSec: await audioPlayer.measureDuration(file) });
  }

  const importFileRef = useLatest(importFile);
  useEffect(() => {
    if (shouldPick) void importFileRef.current();
  }, [importFileRef, shouldPick]);

  return {
    source,
    errorMessage,
    importFile,
    selectRecording,
    keepRecordedAudio,
    clearSource: () => setSource(null),
  };
}
