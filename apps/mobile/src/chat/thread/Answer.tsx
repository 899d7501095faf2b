import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Message, ProgressEvent } from '../../api';
import {
  Notice,
  ProgressBar,
  Pulse,
  radii,
  spacing,
  Text,
  useTheme,
  type ColorName,
} from '../../design';
import { useErrorToast } from '../../device';
import { useErrorMessage } from '../../i18n';
import { completeMarkdown, Markdown } from '../../markdown';
import {
  regenerateAnswer,
  selectAnswerStream,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
} from '../../state';
import { useCitationRenderer, type CitationSource } from '../citations/useCitationRenderer';
import { useMenuTrigger } from '../useMenuTrigger';

/** A touch that starts a scroll must not dim the answer. */
const PRESS_DELAY_MS = 200;

export function PendingAnswer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      testID="answer-pending"
      accessible
      role="progressbar"
      aria-label={t('chat.thinking')}
      style={styles.pending}
    >
      <Pulse style={[styles.dot, { backgroundColor: colors.accent }]} />
    </View>
  );
}

function SummaryProgress({ progress, color }: { progress: ProgressEvent; color: ColorName }) {
  const { t } = useTranslation();
  const { completedCount, totalCount: total } = progress;
  const label = t('chat.readingSections', { current: Math.min(completedCount + 1, total), total });
  return (
    <View testID="summary-progress" style={styles.answer}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <ProgressBar progress={completedCount / total} label={label} color={color} />
    </View>
  );
}

function AnswerFailure({ message }: { message: Message }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const isOffline = useAppSelector(selectIsOffline);
  const retryAction = {
    label: t('common.retry'),
    icon: RotateCcw,
    isDisabled: isOffline,
    onPress: () => void dispatch(regenerateAnswer(message)).catch(showError),
  };
  return (
    <Notice
      testID="answer-failure"
      tone="danger"
      message={getErrorMessage(message.error)}
      action={message.error === 'content_refused' ? undefined : retryAction}
    />
  );
}

interface AnswerProps extends CitationSource {
  message: Message;
  onMenuRequest: (message: Message) => void;
}

export const Answer = memo(function Answer({ message, onMenuRequest, ...source }: AnswerProps) {
  const { t } = useTranslation();
  const isStreaming = message.status === 'streaming';
  const stream = useAppSelector(state =>
    isStreaming ? selectAnswerStream(state, message.id) : undefined
  );
  const isWaitingForNetwork = useAppSelector(state => isStreaming && selectIsOffline(state));
  const citationRenderer = useCitationRenderer(message, source);
  const { onLongPress, accessibilityProps } = useMenuTrigger(() => onMenuRequest(message));
  const isTruncated = message.status === 'stopped' || message.status === 'failed';
  const text = isTruncated ? completeMarkdown(message.content) : stream?.text || message.content;
  const statusText =
    message.status === 'stopped'
      ? t('chat.stopped')
      : isWaitingForNetwork && t('chat.waitingForNetwork');

  function renderContent() {
    if (text.trim() !== '') {
      return (
        <Markdown
          text={text}
          isStreaming={isStreaming}
          citationRenderer={citationRenderer}
          textAccessibilityProps={accessibilityProps}
        />
      );
    }
    if (stream?.progress)
      return (
        <SummaryProgress
          progress={stream.progress}
          color={source.documentId ? 'pdf' : 'transcribe'}
        />
      );
    return isStreaming && <PendingAnswer />;
  }

  // Not accessible as a whole, so that a screen reader reaches each paragraph, link and citation.
  return (
    <Pressable
      testID={isStreaming ? 'answer-streaming' : 'answer'}
      accessible={false}
      tabIndex={-1}
      style={({ pressed }) => [styles.answer, pressed && !isStreaming && styles.pressed]}
      unstable_pressDelay={PRESS_DELAY_MS}
      onLongPress={isStreaming ? undefined : onLongPress}
    >
      {renderContent()}
      {message.isSampled && <Notice testID="sampling-notice" message={t('chat.sampled')} />}
      {message.status === 'failed' && <AnswerFailure message={message} />}
      {statusText && (
        <Text testID="answer-status" variant="caption" color="textMuted" {...accessibilityProps}>
          {statusText}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
  pressed: { opacity: 0.65 },
  pending: { height: 24, justifyContent: 'center' },
  dot: { width: 12, height: 12, borderRadius: radii.full },
});
