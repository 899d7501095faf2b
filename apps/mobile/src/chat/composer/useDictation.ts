import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { isHandledError, type Dictation as DictationResult } from '../../api';
import { useAudioRecording } from '../../device';
import type { DeviceFile } from '../../native';
import { ensureAiConsent, uploadFile, useAppDispatch } from '../../state';

/** The server accepts 60 seconds, and a recorder takes a moment to stop. */
const MAX_DURATION_SEC = 59;

interface DictationUpload {
  /** Repeated by a retry, so that a dictation whose response was lost is charged once. */
  id: string;
  file: DeviceFile;
}

export type Dictation = ReturnType<typeof useDictation>;

/** Records speech and passes its text to `onText`. A failed upload keeps the audio for `retry`. */
export function useDictation(onText: (text: string) => void) {
  const dispatch = useAppDispatch();
  const [pendingUpload, setPendingUpload] = useState<DictationUpload | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; upload: DictationUpload } | null>(null);
  const recording = useAudioRecording({
    maxDurationSec: MAX_DURATION_SEC,
    onFinish: ({ file }) => setPendingUpload({ id: createUuid(), file }),
  });

  useEffect(() => {
    if (!pendingUpload) return;
    const controller = new AbortController();
    const request = {
      url: '/dictations',
      file: pendingUpload.file,
      fields: { id: pendingUpload.id },
      signal: controller.signal,
    };
    setFailure(null);
    dispatch(uploadFile<DictationResult>(request))
      .then(({ text }) => onText(text))
      .catch((error: unknown) =>
        setFailure(isHandledError(error) ? null : { error, upload: pendingUpload })
      )
      .finally(() => setPendingUpload(upload => (upload === pendingUpload ? null : upload)));
    return () => controller.abort();
  }, [dispatch, onText, pendingUpload]);

  return {
    recording,
    isActive:
      recording.status === 'recording' || recording.status === 'paused' || pendingUpload !== null,
    isTranscribing: pendingUpload !== null,
    error: failure?.error,
    retry: () => setPendingUpload(failure?.upload ?? null),
    async start() {
      setFailure(null);
      if (await dispatch(ensureAiConsent())) await recording.start();
    },
    cancel() {
      void recording.discard();
      setPendingUpload(null);
    },
  };
}
