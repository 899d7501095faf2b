import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, Button, IconButton, spacing, Spinner, useTheme } from '../../design';
import { newestMessagesRequested, useAppDispatch } from '../../state';
import type { ChatSubject } from '../useChatSubject';
import { Answer, PendingAnswer } from './Answer';
import { isTurnActive, type ThreadMessage, type Turn } from './buildTurns';
import { Question } from './Question';
import type { ThreadHistory } from './useThreadHistory';
import { useThreadScroll } from './useThreadScroll';

/** The scroll view clamps this, so the list opens at the end of the last turn, however long it is. */
const END_OF_TURN = { viewOffset: 1_000_000 };

interface MessageListProps {
  subject: ChatSubject;
  history: ThreadHistory;
  turns: Turn[];
  /** The message to open at and highlight. */
  targetId: string | undefined;
  lastAnswerFooter: ReactNode;
  onMenuRequest: (message: ThreadMessage) => void;
}

function PageLoader({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pageLoader}>
      {hasFailed ? (
        <Button variant="text" size="small" label={t('common.retry')} onPress={onRetry} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

export function MessageList({
  subject,
  history,
  turns,
  targetId,
  lastAnswerFooter,
  onMenuRequest,
}: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const scroll = useThreadScroll(turns);
  const { olderCursor, newerCursor } = history.thread;
  const isTarget = ({ id, answer }: Turn) =>
    targetId !== undefined && (id === targetId || answer?.id === targetId);
  const [initialScrollProps] = useState(() =>
    turns.some(isTarget)
      ? { initialScrollIndex: turns.findIndex(isTarget) }
      : { initialScrollIndex: turns.length - 1, initialScrollIndexParams: END_OF_TURN }
  );

  function handleEndPress() {
    if (newerCursor === null) scroll.scrollToEnd();
    else dispatch(newestMessagesRequested({ conversationId: subject.conversationId }));
  }

  function renderTurn({ item: turn }: { item: Turn }) {
    const { id, question, answer } = turn;
    const highlight = isTarget(turn) && { backgroundColor: applyOpacity(colors.accent, 0.08) };
    return (
      <View
        testID={highlight ? 'target-turn' : undefined}
        style={[styles.turn, highlight, { minHeight: scroll.getMinHeight(turn) }]}
      >
        {question && <Question key={id} message={question} onMenuRequest={onMenuRequest} />}
        {answer ? (
          <View key={answer.id}>
            <Answer
              message={answer}
              documentId={subject.document?.id}
              transcriptId={subject.transcript?.id}
              onMenuRequest={onMenuRequest}
            />
            {turn === turns.at(-1) && lastAnswerFooter}
          </View>
        ) : (
          isTurnActive(turn) && <PendingAnswer />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container} onLayout={scroll.handleLayout}>
      <FlashList
        {...initialScrollProps}
        ref={scroll.listRef}
        testID="message-list"
        data={turns}
        keyExtractor={turn => turn.id}
        renderItem={renderTurn}
        ListHeaderComponent={
          olderCursor ? (
            <PageLoader hasFailed={Boolean(history.error)} onRetry={history.loadOlder} />
          ) : null
        }
        ListFooterComponent={
          newerCursor ? (
            <PageLoader hasFailed={Boolean(history.error)} onRetry={history.loadNewer} />
          ) : null
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onStartReached={history.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={history.loadNewer}
        onScroll={scroll.handleScroll}
        onContentSizeChange={scroll.handleContentSizeChange}
      />
      {(!scroll.isAtEnd || newerCursor !== null) && (
        <IconButton
          testID="scroll-to-end"
          icon={ArrowDown}
          fill="track"
          size={36}
          label={t('chat.scrollToEnd')}
          style={styles.endButton}
          onPress={handleEndPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  turn: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  pageLoader: { minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  endButton: { position: 'absolute', bottom: spacing.xs, alignSelf: 'center' },
});
