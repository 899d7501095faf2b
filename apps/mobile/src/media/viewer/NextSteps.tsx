import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../api';
import { Chip, ChipRow, toolIcons } from '../../design';
import type { CreateParams } from '../../navigation/types';
import { selectJobById, selectMediaItemById, useAppSelector } from '../../state';

/** Opens Create filled in from an image or a video. Nothing is charged until the user submits. */
export function NextSteps({ item }: { item: MediaItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sourceMediaId, prompt } = item;
  const isImage = item.type === 'image';
  const input = useAppSelector(state => selectJobById(state, item.jobId)?.input);
  const originalItem = useAppSelector(state => selectMediaItemById(state, input?.sourceMediaId));

  function openCreate(params: CreateParams) {
    const aspectRatio = item.aspectRatio ?? undefined;
    navigation.navigate(
      'Tabs',
      { screen: 'Create', params: { aspectRatio, ...params } },
      { pop: true }
    );
  }

  return (
    <ChipRow>
      {isImage && (
        <>
          <Chip
            testID="next-edit"
            icon={WandSparkles}
            label={t('common.edit')}
            onPress={() => openCreate({ tool: 'image', sourceMediaId })}
          />
          <Chip
            testID="next-animate"
            icon={toolIcons.video}
            label={t('media.animate')}
            onPress={() => openCreate({ tool: 'video', sourceMediaId, prompt })}
          />
        </>
      )}
      <Chip
        testID="next-remix"
        icon={Repeat}
        label={t('media.remix')}
        onPress={() =>
          openCreate({
            tool: isImage ? 'image' : 'video',
            prompt,
            style: item.style ?? undefined,
            sourceMediaId: originalItem?.id,
            sourcePhotoId: input?.photoId ?? undefined,
          })
        }
      />
    </ChipRow>
  );
}
