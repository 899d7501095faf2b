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
export function storeAudioRecording({
  file,
  durationSec,
}: RecordedAudio): AppThunk<Promise<AudioRecording | null>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsSignedIn(getState())) return null;
    const id = createUuid();
    const result = await services.files.storeFile(file, `audio/${id}/${file.name}`);
    if (result.status !== 'written') return null;
    const createdAt = new Date().toISOString();
    const recording = { id, createdAt, durationSec, file: result.file, jobId: null };
    dispatch(audioRecordingAdded(recording));
    await dispatch(saveSnapshot());
    return recording;
  };
}

export function deleteAudioRecording({ id, file }: AudioRecording): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(audioRecordingRemoved(id));
    return services.files.deleteFile(file);
  };
}
