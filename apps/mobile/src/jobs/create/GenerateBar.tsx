import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button, joinDetails, Notice, Text } from '../../design';
import {
  selectIsOffline,
  selectQuota,
  selectRemainingQuota,
  useAppSelector,
  type GenerationTool,
} from '../../state';
import type { Generation } from './useGenerate';

const QUOTA_TYPES = { image: 'image', video: 'video', music: 'song' } as const;

interface GenerateBarProps {
  tool: GenerationTool;
  generation: Generation;
  isUploading: boolean;
  isCostShown: boolean;
}

export function GenerateBar({ tool, generation, isUploading, isCostShown }: GenerateBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quotaType = QUOTA_TYPES[tool];
  const isOffline = useAppSelector(selectIsOffline);
  const limit = useAppSelector(state => selectQuota(state)?.usage[quotaType].limit);
  const remaining = useAppSelector(state => selectRemainingQuota(state, quotaType));
  const needsPro = tool === 'video' && limit === 0;
  const quotaText = joinDetails(
    (isCostShown || limit === undefined) && t(`create.cost.${tool}`),
    limit !== undefined && t(`create.remaining.${tool}`, { remaining, count: limit })
  );
  return (
    <>
      {generation.errorMessage !== null && (
        <Notice testID="create-error" tone="danger" message={generation.errorMessage} />
      )}
      {needsPro ? (
        <Button
          testID="create-get-pro"
          icon={Sparkles}
          label={t('common.getPro')}
          onPress={() => navigation.navigate('Paywall', { quotaType })}
        />
      ) : (
        <Button
          testID="generate"
          icon={Sparkles}
          label={t('create.generate')}
          isDisabled={isOffline || isUploading}
          isLoading={generation.isSubmitting}
          onPress={generation.generate}
        />
      )}
      <Text testID="create-quota" variant="caption" color="textMuted" isCentered>
        {needsPro ? t('create.videoNeedsPro') : quotaText}
      </Text>
    </>
  );
}
