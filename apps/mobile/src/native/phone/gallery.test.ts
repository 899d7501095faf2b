import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import * as fileSystem from '../../../test/fakeFileSystem';
import { buildDeviceFile } from '../../../test/fakeServices';
import { gallery } from './gallery';
import { mediaModule } from './mediaModule';
import { permissions } from './permissions';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('./mediaModule', () => ({ mediaModule: { addToPhotos: jest.fn() } }));
jest.mock('./permissions', () => ({ permissions: { check: jest.fn() } }));

const video = buildDeviceFile({ uri: 'file:///cache/My%20clip.mp4', mimeType: 'video/mp4' });
const saveNatively = (
  Platform.OS === 'ios' ? mediaModule.addToPhotos : CameraRoll.saveAsset
) as jest.Mock;

beforeEach(() => {
  fileSystem.resetFileSystem();
  jest.mocked(permissions.check).mockResolvedValue('granted');
});

it('saves a video by its percent-encoded URI', async () => {
  expect(await gallery.saveFile(video)).toBe('saved');
  expect(saveNatively).toHaveBeenCalledWith(
    video.uri,
    Platform.OS === 'ios' ? true : { type: 'video' }
  );
});

it('saves nothing without the permission', async () => {
  jest.mocked(permissions.check).mockResolvedValue('blocked');

  expect(await gallery.saveFile(video)).toBe('denied');
  expect(saveNatively).not.toHaveBeenCalled();
});

it.each([
  [0, 'storageFull'],
  [1024 ** 3, 'failed'],
])('reports an error with %d free bytes as %s', async (freeSpace, expectedOutcome) => {
  saveNatively.mockRejectedValueOnce(new Error('unable to save'));
  fileSystem.getFSInfo.mockResolvedValue({ freeSpace });

  expect(await gallery.saveFile(video)).toBe(expectedOutcome);
});
