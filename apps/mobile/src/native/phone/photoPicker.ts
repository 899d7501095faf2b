import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type { PhotoPickerService, PhotoPickResult } from '../photoPicker';

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

function convertResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'canceled' };
  if (errorCode) return { status: STATUS_BY_ERROR_CODE[errorCode] };
  const photos = assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri
      ? {
          uri,
          name: fileName ?? 'photo.jpg',
          mimeType: type ?? 'image/jpeg',
          sizeBytes: fileSize ?? 0,
        }
      : []
  );
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'failed' };
}

export const photoPicker: PhotoPickerService = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    // Android's fallback picker, used before the system photo picker existed, ignores the limit.
    return convertResponse({ ...response, assets: response.assets?.slice(0, maxCount) });
  },
  takePhoto: async () => convertResponse(await launchCamera({ mediaType: 'photo' })),
};
