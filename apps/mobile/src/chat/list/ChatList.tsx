import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, SearchFieldButton, SectionLabel, spacing } from '../../design';
import { SyncedListPlaceholder } from '../../device';
import { selectVisibleConversations, syncNow, useAppDispatch, useAppSelector } from '../../state';
import { useSelection } from '../useSelection';
import { ConversationMenu } from './ConversationMenu';
import { groupConversations, type ChatListItem } from './groupConversations';
import { SwipeableConversationRow } from './SwipeableConversationRow';
import { useConversationDeletion } from './useConversationDeletion';

const INITIAL_ITEM_COUNT = 12;
const RENDERED_SCREEN_COUNT = 5;
const ILLUSTRATION_TOOLS = ['pdf', 'chat', 'characters'] as const;

function ChatListPlaceholder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SyncedListPlaceholder>
      <EmptyState
        testID="chat-list-empty"
        tools={ILLUSTRATION_TOOLS}
        message={t('chatList.empty')}
        action={{
          label: t('chat.newChat'),
          icon: SquarePen,
          variant: 'secondary',
          onPress: () => navigation.navigate('Chat'),
        }}
      />
    </SyncedListPlaceholder>
  );
}

export function ChatList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const conversations = useAppSelector(selectVisibleConversations);
  const deleteConversation = useConversationDeletion();
  const menu = useSelection<string>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => groupConversations(conversations), [conversations]);

  function handleRefresh() {
    setIsRefreshing(true);
    void dispatch(syncNow()).then(() => setIsRefreshing(false));
  }

  const renderItem = ({ item }: { item: ChatListItem }) =>
    typeof item === 'string' ? (
      <SectionLabel style={[styles.inset, styles.sectionLabel]}>
        {t(`chatList.sections.${item}`)}
      </SectionLabel>
    ) : (
      <SwipeableConversationRow
        conversation={item}
        onDelete={deleteConversation}
        onMenuRequest={menu.open}
      />
    );

  if (conversations.length === 0) return <ChatListPlaceholder />;
  return (
    <>
      <View style={styles.inset}>
        <SearchFieldButton
          testID="chat-list-search"
          label={t('chatList.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </View>
      {/* Not a FlashList: a recycled row would inherit another conversation's open swipe. */}
      <FlatList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
      />
      <ConversationMenu
        {...menu.modalProps}
        conversation={conversations.find(({ id }) => id === menu.item)}
        onDelete={deleteConversation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen },
  sectionLabel: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
