import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';
import { selectIsOffline, useAppSelector } from '../state';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    isOffline && <Banner testID="offline-banner" icon={WifiOff} message={t('errors.offline')} />
  );
}
