import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns no more photos than requested', async () => {
  const asset = { uri: 'content://media/1', fileName: 'a.heic', type: 'image/heic', fileSize: 9 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset, asset] });

  expect(await photoPicker.pickPhotos(1)).toEqual({
    status: 'picked',
    photos: [{ uri: 'content://media/1', name: 'a.heic', mimeType: 'image/heic', sizeBytes: 9 }],
  });
});

it.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
] as const)('reports the camera response %j as %s', async (response, status) => {
  (launchCamera as jest.Mock).mockResolvedValue(response);

  expect(await photoPicker.takePhoto()).toEqual({ status });
});
