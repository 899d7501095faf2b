import { useFocusEffect } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatList } from '../chat';
import { Button, Header, Screen } from '../design';
import type { TabScreenProps } from '../navigation/types';
import { SearchButton } from '../search';
import { syncNow, useAppDispatch } from '../state';

export function ChatListScreen({ navigation }: TabScreenProps<'ChatList'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(syncNow()), [dispatch]));
  return (
    <Screen testID="chat-list-screen" hasTabBar>
      <Header title={t('chatList.title')}>
        <SearchButton testID="chat-list-search" />
        <Button
          testID="new-chat"
          size="small"
          icon={SquarePen}
          label={t('chat.newChat')}
          onPress={() => navigation.navigate('Chat')}
        />
      </Header>
      <ChatList />
    </Screen>
  );
}
