import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, ApiError, type SpeechSegment } from '../../api';
import { useToast } from '../../design';
import { useAudioPlayback, useErrorToast } from '../../device';
import { callApi, useAppDispatch } from '../../state';

interface Narration {
  messageId: string;
  nextIndex: number;
  /** The request for the segment at `nextIndex`, or `null` after the last segment. */
  nextSegment: Promise<SpeechSegment> | null;
}

export interface ReadAloud {
  /** The answer that is being read. */
  messageId: string | null;
  start: (messageId: string) => void;
  stop: () => void;
}

/** Plays an answer segment by segment, and synthesizes each one while the one before it plays. */
export function useReadAloud(): ReadAloud {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [messageId, setMessageId] = useState<string | null>(null);
  const narrationRef = useRef<Narration | null>(null);
  const playback = useAudioPlayback({
    onEnd: () => void playNextSegment(),
    onError: () => handleFailure(new ApiError('unknown')),
  });

  useEffect(
    () => () => {
      narrationRef.current = null;
    },
    []
  );

  function stop() {
    narrationRef.current = null;
    playback.stop();
    setMessageId(null);
  }

  function handleFailure(error: unknown) {
    stop();
    showError(error);
  }

  function requestSegment(id: string, segmentIndex: number): Promise<SpeechSegment> {
    const request = dispatch(
      callApi(api.endpoints.createSpeechSegment, {
        id,
        createSpeechSegmentRequest: { segmentIndex },
      })
    );
    // A failure is reported when the segment's turn comes, which it may never do.
    request.catch(() => undefined);
    return request;
  }

  async function playNextSegment() {
    const narration = narrationRef.current;
    if (!narration?.nextSegment) return stop();
    try {
      const { url, segmentCount } = await narration.nextSegment;
      if (narration !== narrationRef.current) return;
      if (url === null) {
        showToast({ message: t('chat.nothingToRead') });
        return stop();
      }
      narration.nextIndex += 1;
      const hasMore = narration.nextIndex < segmentCount;
      narration.nextSegment = hasMore
        ? requestSegment(narration.messageId, narration.nextIndex)
        : null;
      await playback.play(url);
    } catch (error) {
      if (narration === narrationRef.current) handleFailure(error);
    }
  }

  function start(id: string) {
    playback.stop();
    narrationRef.current = { messageId: id, nextIndex: 0, nextSegment: requestSegment(id, 0) };
    setMessageId(id);
    void playNextSegment();
  }

  // Playback pauses only when a recording or another player takes the audio focus.
  return { messageId: playback.status === 'paused' ? null : messageId, start, stop };
}
