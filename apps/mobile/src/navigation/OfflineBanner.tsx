import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner, useAnnouncement } from '../design';
import { selectIsOffline, useAppSelector } from '../state';

function useOfflineMessage(): string | null {
  const { t } = useTranslation();
  return useAppSelector(selectIsOffline) ? t('errors.offline') : null;
}

export function OfflineBanner() {
  const message = useOfflineMessage();
  return message !== null && <Banner testID="offline-banner" icon={WifiOff} message={message} />;
}

/** Separate from the banner, which every mounted screen renders. */
export function useOfflineAnnouncement(): void {
  useAnnouncement(useOfflineMessage());
}
