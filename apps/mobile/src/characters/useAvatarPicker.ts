import { usePhotoUpload, type PhotoUpload } from '../device';
import type { AvatarPhoto } from './characterForm';
import { useGeneratedAvatar } from './useGeneratedAvatar';

export interface AvatarPicker extends ReturnType<typeof useGeneratedAvatar> {
  upload: PhotoUpload;
  isBusy: boolean;
}

/** The two sources of an avatar: a generated image and a photo from the gallery. */
export function useAvatarPicker(
  onPicked: (photo: AvatarPhoto) => void,
  initialMediaId?: string
): AvatarPicker {
  const generation = useGeneratedAvatar(onPicked, initialMediaId);
  const upload = usePhotoUpload(onPicked);
  return {
    ...generation,
    upload,
    isBusy: generation.isGenerating || upload.pendingPhotos.length > 0,
  };
}
