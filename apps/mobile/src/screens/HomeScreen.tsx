import { ConversationRow } from '../chat';
import { FormScrollView, Header, Logo, Screen } from '../design';
import { AskField, QuotaCard, RecentSection, ToolGrid } from '../home';
import { APP_NAME } from '../i18n';
import { ActiveJobs, JobsButton } from '../jobs';
import { RecentMedia, useHasRecentMedia } from '../media';
import type { TabScreenProps } from '../navigation/types';
import { SearchButton } from '../search';
import { selectVisibleConversations, useAppSelector } from '../state';

const RECENT_CONVERSATION_COUNT = 3;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const hasRecentMedia = useHasRecentMedia();
  const conversations = useAppSelector(selectVisibleConversations);

  return (
    <Screen testID="home-screen" hasTabBar>
      <Header title={APP_NAME} leading={<Logo size={30} />}>
        <SearchButton testID="home-search" />
        <JobsButton />
      </Header>
      <FormScrollView>
        <AskField
          onSubmit={draft => navigation.navigate('Chat', { draft, shouldSend: true })}
          onDictate={() => navigation.navigate('Chat', { shouldDictate: true })}
        />
        <ToolGrid
          actions={{
            chat: () => navigation.navigate('Chat'),
            image: () => navigation.navigate('Create', { tool: 'image' }),
            video: () => navigation.navigate('Create', { tool: 'video' }),
            music: () => navigation.navigate('Create', { tool: 'music' }),
            pdf: () => navigation.navigate('Documents'),
            transcribe: () => navigation.navigate('Transcribe'),
            characters: () => navigation.navigate('Characters'),
            recorder: () => navigation.navigate('Recorder'),
          }}
        />
        <QuotaCard onGetPro={() => navigation.navigate('Paywall')} />
        <ActiveJobs />
        <RecentSection
          isEmpty={!hasRecentMedia && conversations.length === 0}
          onSeeAll={() => navigation.navigate(hasRecentMedia ? 'Library' : 'ChatList')}
        >
          <RecentMedia />
          {conversations.slice(0, RECENT_CONVERSATION_COUNT).map(conversation => (
            <ConversationRow
              key={conversation.id}
              testID="recent-conversation"
              conversation={conversation}
            />
          ))}
        </RecentSection>
      </FormScrollView>
    </Screen>
  );
}
