import { useRef, useState } from 'react';

import { api, type Character } from '../api';
import { useAudioPlayback } from '../device';
import { useErrorMessage } from '../i18n';
import { callApi, useAppDispatch } from '../state';

export type VoiceId = Character['voiceId'];

export interface VoicePreview {
  /** The voice that is loading or playing. */
  activeVoiceId: VoiceId | null;
  errorMessage: string | null;
  togglePreview(voiceId: VoiceId): Promise<void>;
}

export function useVoicePreview(): VoicePreview {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [activeVoiceId, setActiveVoiceId] = useState<VoiceId | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Identifies the latest press, so that a slow response does not start an earlier voice.
  const latestPressId = useRef(0);
  const playback = useAudioPlayback({
    onEnd: () => setActiveVoiceId(null),
    onError: () => handleFailure('unknown'),
  });

  function handleFailure(error: unknown) {
    setActiveVoiceId(null);
    setErrorMessage(getErrorMessage(error));
  }

  async function togglePreview(voiceId: VoiceId) {
    const pressId = ++latestPressId.current;
    playback.stop();
    setErrorMessage(null);
    if (voiceId === activeVoiceId) return setActiveVoiceId(null);
    setActiveVoiceId(voiceId);
    try {
      const { url } = await dispatch(callApi(api.endpoints.getVoicePreview, voiceId));
      if (pressId === latestPressId.current) await playback.play(url);
    } catch (error) {
      if (pressId === latestPressId.current) handleFailure(error);
    }
  }

  return { activeVoiceId, errorMessage, togglePreview };
}
