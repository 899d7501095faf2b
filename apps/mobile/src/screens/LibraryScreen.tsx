import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../api';
import { Header, Screen } from '../design';
import { JobTile } from '../jobs';
import { LibraryFilters, LibraryGrid, type LibraryFilter } from '../media';
import type { TabScreenProps } from '../navigation/types';
import { SearchButton } from '../search';

const renderJob = (job: Job) => <JobTile job={job} />;

export function LibraryScreen(_props: TabScreenProps<'Library'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  return (
    <Screen testID="library-screen" hasTabBar>
      <Header title={t('tabs.library')}>
        <SearchButton testID="library-search" />
      </Header>
      <LibraryFilters value={filter} onChange={setFilter} />
      <LibraryGrid filter={filter} renderJob={renderJob} />
    </Screen>
  );
}
