import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { ApiError, isHandledError, type Job } from '../../api';
import { useErrorMessage } from '../../i18n';
import {
  audioRecordingSubmitted,
  ensureAiConsent,
  mutateJob,
  paywallRequested,
  selectRemainingQuota,
  uploadFile,
  useAppDispatch,
  useAppSelector,
} from '../../state';
import { calculateCostMinutes, type AudioSource } from './audioSource';

interface TranscriptionUpload {
  /** The server's measurement once it has reported one, otherwise the phone's. */
  durationSec: number | null;
  /** The sent fraction, or null when nothing is being sent. */
  progress: number | null;
  errorMessage: string | null;
  /** Opens the Paywall instead when today's minutes are used up. */
  startUpload(maxMinutes?: number): Promise<void>;
  cancelUpload(): void;
}

export function useTranscriptionUpload(
  source: AudioSource,
  onSubmitted: (job: Job) => void
): TranscriptionUpload {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const remainingMinutes = useAppSelector(state =>
    selectRemainingQuota(state, 'transcriptionMinute')
  );
  // Every attempt sends the same ID, so that a lost response cannot cause a second charge.
  const [jobId] = useState(() => createUuid());
  const [durationSec, setDurationSec] = useState(source.durationSec);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);

  async function startUpload(maxMinutes?: number) {
    if (remainingMinutes === 0) {
      dispatch(paywallRequested({ quotaType: 'transcriptionMinute' }));
      return;
    }
    if (!(await dispatch(ensureAiConsent()))) return;
    abortController.current = new AbortController();
    setErrorMessage(null);
    setProgress(0);
    const upload = uploadFile<Job>({
      url: '/transcripts',
      file: source.file,
      fields: {
        id: jobId,
        // The server names an imported file after its file name.
        ...(source.title !== source.file.name && { title: source.title }),
        ...(maxMinutes && { maxMinutes: String(maxMinutes) }),
      },
      signal: abortController.current.signal,
      onProgress: setProgress,
    });
    try {
      const job = await dispatch(mutateJob(upload));
      // The job may stem from an earlier attempt with other `maxMinutes`, so its cost decides.
      const isComplete = job.quotaCost >= calculateCostMinutes(durationSec ?? Infinity);
      if (source.audioRecordingId && isComplete) {
        dispatch(audioRecordingSubmitted({ id: source.audioRecordingId, jobId }));
      }
      onSubmitted(job);
    } catch (error) {
      if (error instanceof ApiError && typeof error.details.durationSec === 'number') {
        setDurationSec(error.details.durationSec);
      }
      if (!isHandledError(error)) setErrorMessage(getErrorMessage(error));
    } finally {
      setProgress(null);
    }
  }

  return {
    durationSec,
    progress,
    errorMessage,
    startUpload,
    cancelUpload: () => abortController.current?.abort(),
  };
}
