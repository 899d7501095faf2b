import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { StringStorage } from '../storage';

const SERVICE_PREFIX = 'octavo.';

export const secureStorage: StringStorage = {
  async getItem(key) {
    // An Android entry cannot be decrypted once its Keystore key is invalidated.
    const entry = await getGenericPassword({ service: SERVICE_PREFIX + key }).catch(() => null);
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Readable while a recording runs behind the lock screen, and never copied to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  },
  async clear() {
    const services = await getAllGenericPasswordServices();
    const ownServices = services.filter(service => service.startsWith(SERVICE_PREFIX));
    await Promise.all(ownServices.map(service => resetGenericPassword({ service })));
  },
};
