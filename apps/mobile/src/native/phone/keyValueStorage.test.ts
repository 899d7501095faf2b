import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// The leading character puts a surrogate pair across every even index.
const LARGE_VALUE = `a${'😀'.repeat(600_000)}`;

async function listRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.from(value ?? ''));
}

beforeEach(() => keyValueStorage.clear());

it.each([
  ['an empty value', ''],
  ['a large value', LARGE_VALUE],
])('reads back %s', async (_name, value) => {
  await keyValueStorage.setItem('key', value);

  expect((await keyValueStorage.getItem('key')) === value).toBe(true);
});

it('splits a value above 2 MB into rows on Android only', async () => {
  await keyValueStorage.setItem('key', LARGE_VALUE);

  const hasOversizedRow = (await listRows()).some(row => row.length > 2 * 1024 * 1024);
  expect(hasOversizedRow).toBe(Platform.OS === 'ios');
});

it('never splits a surrogate pair', async () => {
  await keyValueStorage.setItem('key', LARGE_VALUE);

  expect((await listRows()).some(row => row.includes('\ufffd'))).toBe(false);
});

it('leaves no rows after a large value is replaced and removed', async () => {
  void keyValueStorage.setItem('key', LARGE_VALUE);
  void keyValueStorage.setItem('key', 'small');
  await keyValueStorage.removeItem('key');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await keyValueStorage.getItem('key')).toBeNull();
});
