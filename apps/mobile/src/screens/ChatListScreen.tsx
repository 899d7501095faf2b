import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatList, NewChatButton } from '../chat';
import { Header, Screen } from '../design';
import { syncNow, useAppDispatch } from '../state';

export function ChatListScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(syncNow()), [dispatch]));
  return (
    <Screen testID="chat-list-screen" hasTabBar>
      <Header title={t('chatList.title')}>
        <NewChatButton />
      </Header>
      <ChatList />
    </Screen>
  );
}
