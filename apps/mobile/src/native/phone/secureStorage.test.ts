import * as keychain from 'react-native-keychain';

import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('treats an entry that cannot be decrypted as missing', async () => {
  jest.mocked(keychain.getGenericPassword).mockRejectedValue(new Error('key invalidated'));

  expect(await secureStorage.getItem('token')).toBeNull();
});

it("clears only the app's own entries", async () => {
  jest.mocked(keychain.getAllGenericPasswordServices).mockResolvedValue(['octavo.token', 'auth']);

  await secureStorage.clear();

  expect(jest.mocked(keychain.resetGenericPassword).mock.calls).toEqual([
    [{ service: 'octavo.token' }],
  ]);
});
