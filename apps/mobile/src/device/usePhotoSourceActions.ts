import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../design';
import type { PhotoUpload } from './usePhotoUpload';

/** Returns the `ActionSheet` actions that choose between the gallery and the camera. */
export function usePhotoSourceActions(upload: PhotoUpload, maxCount = 1): SheetAction[] {
  const { t } = useTranslation();
  return [
    {
      testID: 'photo-gallery',
      label: t('photos.choose'),
      icon: Images,
      onPress: () => void upload.pickPhotos('gallery', maxCount),
    },
    {
      testID: 'photo-camera',
      label: t('photos.take'),
      icon: Camera,
      onPress: () => void upload.pickPhotos('camera'),
    },
  ];
}
