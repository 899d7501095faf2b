import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
