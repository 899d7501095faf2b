import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Message } from '../api';
import { ErrorState } from '../design';
import { useErrorMessage } from '../i18n';
import type { ChatParams } from '../navigation/types';
import { AnswerActionRow } from './actions/AnswerActionRow';
import { MessageMenu } from './actions/MessageMenu';
import { useAnswerActions } from './actions/useAnswerActions';
import { useReadAloud } from './actions/useReadAloud';
import { ChatHeader } from './ChatHeader';
import { ChatFooter } from './composer/ChatFooter';
import { buildTurns, type ThreadMessage } from './thread/buildTurns';
import { EmptyChat } from './thread/EmptyChat';
import { MessageList } from './thread/MessageList';
import { ThreadSkeleton } from './thread/ThreadSkeleton';
import { useThreadHistory } from './thread/useThreadHistory';
import { useAnswerFeedback, useAnswerResumption } from './useAnswerLifecycle';
import { useChatControls } from './useChatControls';
import { useChatSubject } from './useChatSubject';
import { useSelection } from './useSelection';

interface ChatViewProps {
  params: ChatParams;
  onReport: (messageId: string) => void;
}

export function ChatView({ params, onReport }: ChatViewProps) {
  const getErrorMessage = useErrorMessage();
  const subject = useChatSubject(params);
  const history = useThreadHistory(subject.conversationId, params.messageId);
  const turns = useMemo(() => buildTurns(history.thread), [history.thread]);
  const controls = useChatControls(subject, turns);
  const readAloud = useReadAloud();
  const getAnswerActions = useAnswerActions({ canSend: controls.canSend, readAloud, onReport });
  const menu = useSelection<ThreadMessage>();
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  useAnswerResumption(subject.conversationId);
  useAnswerFeedback(subject.conversationId, readAloud);

  const isAtNewest = history.thread.newerCursor === null;
  const lastQuestion = history.thread.messages.findLast(({ role }) => role === 'user');
  const lastAnswer = turns.at(-1)?.answer;
  const hasActionRow =
    isAtNewest && (lastAnswer?.status === 'done' || lastAnswer?.status === 'stopped');
  const isUnavailable = subject.isMissing && history.hasSynced && !history.error;

  function renderContent() {
    if (isUnavailable) return <ErrorState message={getErrorMessage('not_found')} />;
    if (subject.isMissing || !history.isReady) {
      if (!history.error) return <ThreadSkeleton />;
      return <ErrorState message={getErrorMessage(history.error)} onRetry={history.retry} />;
    }
    if (turns.length === 0) {
      return (
        <EmptyChat
          subject={subject}
          canSend={controls.canSend}
          onSuggestionPress={content => controls.send({ content })}
        />
      );
    }
    return (
      <MessageList
        subject={subject}
        history={history}
        turns={turns}
        targetId={params.messageId}
        lastAnswerFooter={
          hasActionRow && (
            <AnswerActionRow
              answer={lastAnswer}
              actions={getAnswerActions(lastAnswer)}
              onMenuRequest={menu.open}
            />
          )
        }
        onMenuRequest={menu.open}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ChatHeader subject={subject} />
      {renderContent()}
      {!subject.isMissing && (
        <ChatFooter
          subject={subject}
          controls={controls}
          params={params}
          editedMessage={editedMessage}
          onEditEnd={() => setEditedMessage(null)}
        />
      )}
      <MessageMenu
        menu={menu}
        documentId={subject.document?.id}
        transcriptId={subject.transcript?.id}
        editableId={controls.canSend && isAtNewest ? lastQuestion?.id : undefined}
        getAnswerActions={getAnswerActions}
        onEdit={setEditedMessage}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
