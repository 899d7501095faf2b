import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="header-back"
      icon={ChevronLeft}
      iconSize={26}
      isDirectional
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
