import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import type { GalleryService } from '../gallery';
import { isPermissionGranted } from '../permissions';
import { classifyWriteFailure } from './fileSystem';
import { mediaModule } from './mediaModule';
import { permissions } from './permissions';

export const gallery: GalleryService = {
  async saveFile({ uri, mimeType, sizeBytes }) {
    if (!isPermissionGranted(await permissions.check('gallery'))) return 'denied';
    const isVideo = mimeType.startsWith('video/');
    try {
      // On iOS, CameraRoll reads the new asset back, which needs more than add-only access.
      if (Platform.OS === 'ios') await mediaModule.addToPhotos(uri, isVideo);
      else await CameraRoll.saveAsset(uri, { type: isVideo ? 'video' : 'photo' });
      return 'saved';
    } catch {
      return (await classifyWriteFailure(sizeBytes)).status;
    }
  },
};
