import { usePhotoUpload, type PhotoUpload } from '../../device';
import { generationDraftChanged, useAppDispatch } from '../../state';
import { ASPECT_RATIOS, findClosestAspectRatio, type VisualTool } from '../aspectRatios';

function useSourceUpload(tool: VisualTool): PhotoUpload {
  const dispatch = useAppDispatch();
  return usePhotoUpload(photo => {
    const aspectRatio = findClosestAspectRatio(ASPECT_RATIOS[tool], photo.width / photo.height);
    dispatch(generationDraftChanged({ [tool]: { source: { type: 'photo', photo }, aspectRatio } }));
  });
}

/** One upload per tool, so that a photo reaches its own draft after a switch of tools. */
export function useSourceUploads(): Record<VisualTool, PhotoUpload> {
  return { image: useSourceUpload('image'), video: useSourceUpload('video') };
}
