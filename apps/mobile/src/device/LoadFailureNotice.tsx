import { useTranslation } from 'react-i18next';

import { Notice } from '../design';
import { selectIsOffline, useAppSelector } from '../state';
import type { UrlRefresh } from './useUrlRefresh';

/** Offers Retry for a file that failed to load. Offline, the banner already gives the reason. */
export function LoadFailureNotice({ urlRefresh }: { urlRefresh: UrlRefresh }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!urlRefresh.hasFailed || isOffline) return null;
  return (
    <Notice
      testID="media-load-error"
      tone="danger"
      message={t('media.loadFailed')}
      action={{ label: t('common.retry'), onPress: urlRefresh.retry }}
    />
  );
}
