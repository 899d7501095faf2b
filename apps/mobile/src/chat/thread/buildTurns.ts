import type { Message } from '../../api';
import { getEditPosition, type Thread, type UnsentMessage } from '../../state';

export type ThreadMessage = Message | UnsentMessage;

/** A question with its answer. Either may be missing, after a deletion or at the edge of a page. */
export interface Turn {
  id: string;
  question?: ThreadMessage;
  answer?: Message;
}

export function isUnsent(message: ThreadMessage): message is UnsentMessage {
  return 'messageId' in message;
}

/** True from the moment a question is sent until its answer has ended. */
export function isTurnActive({ question, answer }: Turn): boolean {
  if (question && isUnsent(question)) return question.errorCode === null;
  return answer?.status === 'streaming';
}

/** Omits the messages that an open edit or regeneration is about to replace. */
export function buildTurns(thread: Thread): Turn[] {
  const openSend = thread.unsentMessages.find(({ errorCode }) => errorCode === null);
  const editPosition = getEditPosition(thread, openSend);
  const replacedIds = new Set(thread.messages.map(({ replacesId }) => replacesId));

  const turns: Turn[] = [];
  for (const message of thread.messages) {
    if (replacedIds.has(message.id) || message.position >= editPosition) continue;
    const lastTurn = turns.at(-1);
    if (message.role === 'user') turns.push({ id: message.id, question: message });
    else if (lastTurn && !lastTurn.answer) lastTurn.answer = message;
    else turns.push({ id: message.id, answer: message });
  }
  if (thread.newerCursor !== null) return turns;
  return [
    ...turns,
    ...thread.unsentMessages.map(question => ({ id: question.messageId, question })),
  ];
}
