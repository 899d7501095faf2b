import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function setPlatform(os: 'android' | 'ios', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

it('reports a permission that can still be requested as undetermined', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  expect(await permissions.check('microphone')).toBe('undetermined');
});

it.each(['denied', 'blocked', 'limited'] as const)('returns the answer %s', async answer => {
  jest.mocked(request).mockResolvedValue(answer);

  expect(await permissions.request('microphone')).toBe(answer);
});

it.each([
  ['ios', 18, [['ios.permission.PHOTO_LIBRARY_ADD_ONLY']]],
  ['android', 28, [['android.permission.WRITE_EXTERNAL_STORAGE']]],
  ['android', 29, []],
] as const)('asks for the least gallery access on %s %d', async (os, version, expectedCalls) => {
  setPlatform(os, version);

  await permissions.request('gallery');

  expect(jest.mocked(request).mock.calls).toEqual(expectedCalls);
});
