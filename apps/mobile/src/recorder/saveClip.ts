import { v4 as createUuid } from 'uuid';

import { isPermissionGranted, type FileService, type ScreenClip } from '../native';
import {
  recorderTransitioned,
  recordingAdded,
  recordingSavedToGallery,
  saveSnapshot,
  type AppThunk,
  type Recording,
} from '../state';

async function storeClip(
  clip: ScreenClip,
  files: FileService
): Promise<Recording | 'storageFull' | 'failed'> {
  const createdAt = new Date().toISOString();
  // The gallery and share targets show this name.
  const baseName = `Octavo-${createdAt.replace(/\D/g, '')}`;
  const name = `${baseName}.mp4`;
  const video = await files.storeFile({ ...clip.file, name }, `recordings/${name}`);
  if (video.status !== 'written') return video.status;
  const thumbnail =
    clip.thumbnail && (await files.storeFile(clip.thumbnail, `recordings/${baseName}.jpg`));
  return {
    id: createUuid(),
    type: 'recording',
    createdAt,
    durationSec: clip.durationSec,
    hasAudio: clip.hasAudio,
    isInGallery: false,
    file: video.file,
    thumbnail: thumbnail?.status === 'written' ? thumbnail.file : null,
  };
}

function copyToGallery(recording: Recording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files, gallery, permissions } }) => {
    if (!isPermissionGranted(await permissions.request('gallery'))) return;
    const outcome = await gallery.saveFile(files.resolveFile(recording.file));
    if (outcome === 'saved') dispatch(recordingSavedToGallery(recording.id));
  };
}

/** Adds the finished clip to the Library first, so that nothing the gallery does can lose it. */
export function saveClip(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files, screenRecorder } }) => {
    const result = await screenRecorder.getClip().then(
      clip => clip && storeClip(clip, files),
      () => 'failed' as const
    );
    if (result === null) {
      dispatch(recorderTransitioned({ status: 'captureFailed', reason: 'interrupted' }));
      return;
    }
    if (typeof result === 'string') {
      dispatch(
        recorderTransitioned({ status: 'saveFailed', isStorageFull: result === 'storageFull' })
      );
      return;
    }
    dispatch(recordingAdded(result));
    await dispatch(saveSnapshot());
    // The recording is safe by now; if either step fails, the viewer still offers Save.
    await Promise.allSettled([screenRecorder.discardClip(), dispatch(copyToGallery(result))]);
    dispatch(recorderTransitioned({ status: 'saved', recordingId: result.id }));
    await dispatch(saveSnapshot());
  };
}
