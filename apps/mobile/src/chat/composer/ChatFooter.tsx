import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Intent, Message } from '../../api';
import { Chip, ChipRow, Icon, IconButton, Notice, spacing, Text } from '../../design';
import { useLatest } from '../../device';
import { countCodePoints } from '../../i18n';
import type { ChatParams } from '../../navigation/types';
import type { ChatControls, OutgoingMessage } from '../useChatControls';
import type { ChatSubject } from '../useChatSubject';
import { Composer, MAX_MESSAGE_CODE_POINTS } from './Composer';

const INTENTS: Intent[] = ['summarize', 'key_points', 'quiz'];

interface ChatFooterProps {
  subject: ChatSubject;
  controls: ChatControls;
  params: ChatParams;
  editedMessage: Message | null;
  onEditEnd: () => void;
}

function getDraftKey({
  conversation,
  documentId,
  transcriptId,
  characterId,
}: ChatSubject): string | null {
  return conversation?.id ?? documentId ?? transcriptId ?? characterId;
}

/** The quick chips and the composer. It also sends the message that the route asks for. */
export function ChatFooter({
  subject,
  controls,
  params,
  editedMessage,
  onEditEnd,
}: ChatFooterProps) {
  const { t } = useTranslation();
  const placeholder = t(`chat.placeholder.${subject.kind}`, {
    name: subject.characterNameSnapshot,
  });
  const sendIntent = (intent: Intent) =>
    controls.send({ content: t(`chat.intents.${intent}`), intent });

  const { draft = '', shouldSend = false } = params;
  const isDraftSent = shouldSend && countCodePoints(draft) <= MAX_MESSAGE_CODE_POINTS;
  const sendOpeningMessageRef = useLatest(() => {
    if (params.intent) sendIntent(params.intent);
    else if (isDraftSent) controls.send({ content: draft });
  });
  useEffect(() => sendOpeningMessageRef.current(), [sendOpeningMessageRef]);

  function sendEdit(message: OutgoingMessage) {
    controls.send({ ...message, editedMessageId: editedMessage?.id });
    onEditEnd();
  }

  if (controls.isSourceDeleted) {
    return (
      <View style={styles.notice}>
        <Notice testID="source-deleted" message={t('chat.sourceDeleted')} />
      </View>
    );
  }
  return (
    <>
      {editedMessage && (
        <View key={editedMessage.id} testID="edit-composer">
          <View style={styles.editBar}>
            <Icon icon={Pencil} size={16} color="accent" />
            <Text variant="secondary" color="textSecondary" style={styles.editLabel}>
              {t('chat.editing')}
            </Text>
            <IconButton
              testID="edit-cancel"
              icon={X}
              color="textMuted"
              label={t('common.cancel')}
              onPress={onEditEnd}
            />
          </View>
          <Composer
            controls={{ ...controls, send: sendEdit }}
            placeholder={placeholder}
            draftKey={null}
            initialText={editedMessage.content}
            initialPhotoIds={editedMessage.photoIds}
            shouldFocus
          />
        </View>
      )}
      {/* Stays mounted during an edit, so that its text and photos are kept. */}
      <View style={editedMessage && styles.hidden}>
        {subject.kind !== 'chat' && (
          <ChipRow isScrollable>
            {INTENTS.map(intent => (
              <Chip
                key={intent}
                testID={`intent-${intent}`}
                label={t(`chat.intents.${intent}`)}
                isDisabled={!controls.canSend}
                onPress={() => sendIntent(intent)}
              />
            ))}
          </ChipRow>
        )}
        <Composer
          controls={controls}
          placeholder={placeholder}
          draftKey={isDraftSent && !subject.conversation ? null : getDraftKey(subject)}
          initialText={isDraftSent ? undefined : params.draft}
          shouldDictate={params.shouldDictate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
  editBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xl,
    paddingEnd: spacing.lg,
  },
  editLabel: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
});
