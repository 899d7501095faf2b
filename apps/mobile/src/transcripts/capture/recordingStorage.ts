import { v4 as createUuid } from 'uuid';

import type { RecordedAudio } from '../../native';
import {
  audioRecordingAdded,
  audioRecordingRemoved,
  saveSnapshot,
  selectIsSignedIn,
  type AppThunk,
  type AudioRecording,
} from '../../state';

/** Moves a recording to permanent storage. Resolves to null when it could not be stored. */
export function storeAudioRecording(
  { file, durationSec }: RecordedAudio,
  createdAt = new Date().toISOString()
): AppThunk<Promise<AudioRecording | null>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsSignedIn(getState())) return null;
    const id = createUuid();
    const result = await services.files.storeFile(file, `audio/${id}/${file.name}`);
    if (result.status !== 'written') return null;
    const recording = { id, createdAt, durationSec, file: result.file, jobId: null };
    dispatch(audioRecordingAdded(recording));
    await dispatch(saveSnapshot());
    return recording;
  };
}

/** Resolves to one entry per interrupted recording, which is null when it could not be stored. */
export function recoverAudioRecordings(): AppThunk<Promise<(AudioRecording | null)[]>> {
  return async (dispatch, _getState, { services }) => {
    const recoveredAudio = await services.audioRecorder.recoverRecordings();
    return Promise.all(
      recoveredAudio.map(audio => audio && dispatch(storeAudioRecording(audio, audio.createdAt)))
    );
  };
}

export function deleteAudioRecording({ id, file }: AudioRecording): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(audioRecordingRemoved(id));
    return services.files.deleteFile(file);
  };
}
