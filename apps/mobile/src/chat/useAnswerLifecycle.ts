import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '../api';
import { useErrorToast, useLatest } from '../device';
import { createPreviewText } from '../markdown';
import { useServices } from '../native';
import {
  answerEnded,
  resumeAnswer,
  selectAnswerStream,
  selectIsOffline,
  selectIsReadAloudEnabled,
  selectThread,
  useAppDispatch,
  useAppSelector,
  useIsForeground,
  type RootState,
} from '../state';
import type { ReadAloud } from './actions/useReadAloud';

function selectDisconnectedAnswer(state: RootState, conversationId: string): Message | undefined {
  return selectThread(state, conversationId).messages.find(
    ({ id, status }) => status === 'streaming' && !selectAnswerStream(state, id)?.isConnected
  );
}

/** Reconnects to an answer whose stream was lost, or that another launch or device started. */
export function useAnswerResumption(conversationId: string): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isForeground = useIsForeground();
  const answer = useAppSelector(state => selectDisconnectedAnswer(state, conversationId));
  useEffect(() => {
    if (answer && isForeground && !isOffline) void dispatch(resumeAnswer(answer));
  }, [answer, dispatch, isForeground, isOffline]);
}

/** Reports the end of each answer once: by haptics and speech, or with a regeneration's error. */
export function useAnswerFeedback(conversationId: string, readAloud: ReadAloud): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showError = useErrorToast();
  const shouldReadAloud = useAppSelector(state => selectIsReadAloudEnabled(state, conversationId));

  const handleEndRef = useLatest((answer: Message) => {
    if (answer.isDiscarded && answer.error) showError({ code: answer.error });
    if (answer.status !== 'done' || !navigation.isFocused()) return;
    haptics.trigger('selection');
    if (shouldReadAloud) readAloud.start(answer.id);
    else AccessibilityInfo.announceForAccessibility(createPreviewText(answer.content));
  });

  useEffect(() => {
    const removeListener = dispatch(
      addListener({
        actionCreator: answerEnded,
        effect({ payload: answer }, { getOriginalState }) {
          // The stream and a stop request can both deliver the same end.
          const { messages } = selectThread(getOriginalState() as RootState, conversationId);
          const wasStreaming = messages.some(
            ({ id, status }) => id === answer.id && status === 'streaming'
          );
          if (wasStreaming) handleEndRef.current(answer);
        },
      })
    );
    return () => removeListener();
  }, [conversationId, dispatch, handleEndRef]);
}
