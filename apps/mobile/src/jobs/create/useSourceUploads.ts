import type { AspectRatio } from '../../api';
import { usePhotoUpload, type PhotoUpload } from '../../device';
import { generationDraftChanged, useAppDispatch } from '../../state';
import { findClosestAspectRatio, IMAGE_ASPECT_RATIOS, VIDEO_ASPECT_RATIOS } from '../aspectRatios';

function useSourceUpload(
  tool: 'image' | 'video',
  aspectRatios: readonly AspectRatio[]
): PhotoUpload {
  const dispatch = useAppDispatch();
  return usePhotoUpload(photo => {
    const aspectRatio = findClosestAspectRatio(aspectRatios, photo.width / photo.height);
    dispatch(generationDraftChanged({ [tool]: { source: { type: 'photo', photo }, aspectRatio } }));
  });
}

/** One upload per tool, so that a photo reaches its own draft after a switch of tools. */
export function useSourceUploads(): Record<'image' | 'video', PhotoUpload> {
  return {
    image: useSourceUpload('image', IMAGE_ASPECT_RATIOS),
    video: useSourceUpload('video', VIDEO_ASPECT_RATIOS),
  };
}
