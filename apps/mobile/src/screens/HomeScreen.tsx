import { FormScrollView, Header, Logo, Screen } from '../design';
import { AskField, QuotaCard, RecentSection, ToolGrid } from '../home';
import { APP_NAME } from '../i18n';
import type { TabScreenProps } from '../navigation/types';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  return (
    <Screen testID="home-screen" hasTabBar>
      <Header title={APP_NAME} leading={<Logo size={30} />}></Header>
      <FormScrollView>
        <AskField
          onSubmit={draft => navigation.navigate('Chat', { draft, shouldSend: true })}
          onDictate={() => navigation.navigate('Chat', { shouldDictate: true })}
        />
        <ToolGrid
          actions={{
            chat: () => navigation.navigate('Chat'),
            recorder: () => navigation.navigate('Recorder'),
          }}
        />
        <QuotaCard onGetPro={() => navigation.navigate('Paywall')} />
        <RecentSection isEmpty onSeeAll={() => navigation.navigate('Library')}>
          {null}
        </RecentSection>
      </FormScrollView>
    </Screen>
  );
}
