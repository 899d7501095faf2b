import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../design';
import { CreateForm, JobsButton } from '../jobs';
import type { TabScreenProps } from '../navigation/types';

export function CreateScreen({ route }: TabScreenProps<'Create'>) {
  const { t } = useTranslation();
  return (
    <Screen testID="create-screen" hasTabBar>
      <Header title={t('tabs.create')}>
        <JobsButton />
      </Header>
      <CreateForm params={route.params} />
    </Screen>
  );
}
