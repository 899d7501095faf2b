import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { SendMessageRequest } from '../api';
import { useErrorToast } from '../device';
import {
  selectAnswerStream,
  selectIsOffline,
  sendMessage,
  stopAnswer,
  useAppDispatch,
  useAppSelector,
} from '../state';
import { isTurnActive, type Turn } from './thread/buildTurns';
import type { ChatSubject } from './useChatSubject';

export type OutgoingMessage = Pick<
  SendMessageRequest,
  'content' | 'photoIds' | 'intent' | 'editedMessageId'
>;

export interface ChatControls {
  canSend: boolean;
  /** True while Stop takes the place of Send. */
  isAnswering: boolean;
  isSourceDeleted: boolean;
  send: (message: OutgoingMessage) => void;
  stop: () => void;
}

export function useChatControls(subject: ChatSubject, turns: Turn[]): ChatControls {
  const { conversationId, kind, characterId, documentId, transcriptId } = subject;
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isOffline = useAppSelector(selectIsOffline);
  const activeTurn = turns.findLast(isTurnActive);
  const activeId = activeTurn?.answer?.id ?? activeTurn?.id;
  const isStopping = useAppSelector(
    state => selectAnswerStream(state, activeId)?.isStopping ?? false
  );
  // Once the answer has started, the server orders the next message after the stop.
  const isAnswering = activeTurn !== undefined && !(isStopping && activeTurn.answer);
  const isSourceDeleted = kind !== 'chat' && !subject.document && !subject.transcript;

  return {
    canSend: !isOffline && !isAnswering && !isSourceDeleted,
    isAnswering,
    isSourceDeleted,
    send(message) {
      Keyboard.dismiss();
      const messageId = createUuid();
      void dispatch(
        sendMessage({
          conversationId,
          messageId,
          characterId,
          documentId,
          transcriptId,
          ...message,
        })
      );
    },
    stop() {
      if (activeId) dispatch(stopAnswer(activeId)).catch(showError);
    },
  };
}
