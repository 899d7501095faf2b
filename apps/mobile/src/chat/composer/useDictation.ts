import { useEffect, useState } from 'react';

import { isHandledError, type Dictation as DictationResult } from '../../api';
import { useAudioRecording } from '../../device';
import type { DeviceFile } from '../../native';
import { ensureAiConsent, uploadFile, useAppDispatch } from '../../state';

/** The server accepts 60 seconds, and a recorder takes a moment to stop. */
const MAX_DURATION_SEC = 59;

export type Dictation = ReturnType<typeof useDictation>;

/** Records speech and passes its text to `onText`. A failed upload keeps the audio for `retry`. */
export function useDictation(onText: (text: string) => void) {
  const dispatch = useAppDispatch();
  const [pendingFile, setPendingFile] = useState<DeviceFile | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; file: DeviceFile } | null>(null);
  const recording = useAudioRecording({
    maxDurationSec: MAX_DURATION_SEC,
    onFinish: ({ file }) => setPendingFile(file),
  });

  useEffect(() => {
    if (!pendingFile) return;
    const controller = new AbortController();
    const request = {
      url: '/dictations',
      file: pendingFile,
      fields: {},
      signal: controller.signal,
    };
    setFailure(null);
    dispatch(uploadFile<DictationResult>(request))
      .then(({ text }) => onText(text))
      .catch((error: unknown) =>
        setFailure(isHandledError(error) ? null : { error, file: pendingFile })
      )
      .finally(() => setPendingFile(file => (file === pendingFile ? null : file)));
    return () => controller.abort();
  }, [dispatch, onText, pendingFile]);

  return {
    recording,
    isActive:
      recording.status === 'recording' || recording.status === 'paused' || pendingFile !== null,
    isTranscribing: pendingFile !== null,
    error: failure?.error,
    retry: () => setPendingFile(failure?.file ?? null),
    async start() {
      setFailure(null);
      if (await dispatch(ensureAiConsent())) await recording.start();
    },
    cancel() {
      void recording.discard();
      setPendingFile(null);
    },
  };
}
