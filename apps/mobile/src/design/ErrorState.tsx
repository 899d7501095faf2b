import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { StateMessage, type StateMessageProps } from './StateMessage';
import { TintedIcon } from './TintedIcon';

interface ErrorStateProps extends Omit<StateMessageProps, 'illustration' | 'action'> {
  onRetry?: () => void;
}

export function ErrorState({ onRetry, testID = 'error-state', ...props }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      testID={testID}
      isAnnounced
      illustration={<TintedIcon icon={TriangleAlert} color="danger" size={56} />}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: RotateCcw,
          variant: 'secondary',
          onPress: () => onRetry(),
        }
      }
      {...props}
    />
  );
}
