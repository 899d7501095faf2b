import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api';
import { ListRow, type TouchableProps } from '../../design';
import { useFormatters } from '../../i18n';
import { LOCAL_REVISION } from '../../state';
import { ConversationAvatar } from '../ConversationAvatar';

interface ConversationRowProps extends Omit<TouchableProps, 'children'> {
  conversation: Conversation;
}

/** Opens its conversation when pressed. */
export function ConversationRow({ conversation, ...props }: ConversationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const { id, title, preview, revision, updatedAt } = conversation;
  return (
    <ListRow
      testID="conversation-row"
      title={title}
      subtitle={revision === LOCAL_REVISION ? t('chat.notSent') : preview}
      numberOfLines={1}
      leading={<ConversationAvatar conversation={conversation} />}
      value={formatRelativeDate(updatedAt)}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      {...props}
    />
  );
}
