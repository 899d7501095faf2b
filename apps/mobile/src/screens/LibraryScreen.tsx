import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../api';
import { Header, IconButton, Screen } from '../design';
import { JobTile } from '../jobs';
import { LibraryFilters, LibraryGrid, type LibraryFilter } from '../media';
import type { TabScreenProps } from '../navigation/types';

const renderJob = (job: Job) => <JobTile job={job} />;

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  return (
    <Screen testID="library-screen" hasTabBar>
      <Header title={t('tabs.library')}>
        <IconButton
          testID="library-search"
          icon={Search}
          fill="surfaceRaised"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </Header>
      <LibraryFilters value={filter} onChange={setFilter} />
      <LibraryGrid filter={filter} renderJob={renderJob} />
    </Screen>
  );
}
