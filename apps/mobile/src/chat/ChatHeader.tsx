import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../api';
import { Header, IconButton, type SheetAction } from '../design';
import { useFormatters } from '../i18n';
import type { RootScreenProps } from '../navigation/types';
import {
  readAloudToggled,
  selectIsReadAloudEnabled,
  useAppDispatch,
  useAppSelector,
} from '../state';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationMenu } from './list/ConversationMenu';
import { useConversationDeletion } from './list/useConversationDeletion';
import type { ChatSubject } from './useChatSubject';

type Navigation = RootScreenProps<'Chat'>['navigation'];

interface HeaderTitle {
  title: string;
  subtitle?: string;
  onTitlePress?: () => void;
}

function useHeaderTitle({
  kind,
  conversation,
  character,
  document,
  transcript,
}: ChatSubject): HeaderTitle {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  if (document) {
    return {
      title: document.fileName.replace(/\.pdf$/i, ''),
      subtitle: t('chat.pageCount', { count: document.pageCount }),
      onTitlePress: () => navigation.navigate('DocumentPage', { documentId: document.id, page: 1 }),
    };
  }
  if (transcript) {
    return {
      title: transcript.title,
      subtitle: formatDuration(transcript.durationSec),
      onTitlePress: () =>
        navigation.navigate('Transcript', { transcriptId: transcript.id, isOpenedFromChat: true }),
    };
  }
  if (kind === 'chat' && character) {
    return {
      title: character.name,
      subtitle: conversation?.title ?? t('chat.newChat'),
      onTitlePress: () => navigation.navigate('CharacterDetail', { characterId: character.id }),
    };
  }
  const title = (kind === 'chat' && conversation?.characterNameSnapshot) || conversation?.title;
  return {
    title: title ?? t('tools.chat'),
    subtitle: conversation?.title === title ? undefined : conversation?.title,
  };
}

export function ChatHeader({ subject }: { subject: ChatSubject }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const { conversationId, conversation, character } = subject;
  const headerTitle = useHeaderTitle(subject);
  const isReadAloudEnabled = useAppSelector(state =>
    selectIsReadAloudEnabled(state, conversationId)
  );
  const deleteConversation = useConversationDeletion();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function handleDelete(deletedConversation: Conversation) {
    navigation.goBack();
    deleteConversation(deletedConversation);
  }

  const leadingActions: SheetAction[] = [
    {
      testID: 'chat-read-all',
      label: t('chat.readAllAloud'),
      icon: Volume2,
      isOn: isReadAloudEnabled,
      onPress: () => dispatch(readAloudToggled(conversationId)),
    },
    {
      testID: 'chat-new',
      label: t('chat.newChat'),
      icon: SquarePen,
      onPress: () => navigation.replace('Chat', { characterId: character?.id }),
    },
  ];

  return (
    <>
      <Header
        {...headerTitle}
        hasBorder
        leading={<ConversationAvatar conversation={subject} size={36} />}
        onBack={navigation.goBack}
      >
        <IconButton
          testID="chat-menu"
          icon={Ellipsis}
          label={t('common.more')}
          onPress={() => setIsMenuVisible(true)}
        />
      </Header>
      <ConversationMenu
        conversation={conversation}
        leadingActions={leadingActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDelete={handleDelete}
      />
    </>
  );
}
