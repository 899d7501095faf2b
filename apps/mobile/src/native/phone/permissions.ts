import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';

import type { PermissionName, PermissionService } from '../permissions';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns null when the platform needs no permission for `name`. */
function findSystemPermission(name: Exclude<PermissionName, 'notifications'>): Permission | null {
  if (Platform.OS === 'android') {
    const hasScopedStorage = Platform.Version >= SCOPED_STORAGE_API_LEVEL;
    return {
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      // The system camera app takes the photo, under its own permission.
      camera: null,
      gallery: hasScopedStorage ? null : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    }[name];
  }
  return {
    microphone: PERMISSIONS.IOS.MICROPHONE,
    camera: PERMISSIONS.IOS.CAMERA,
    gallery: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
  }[name];
}

async function queryStatus(
  name: PermissionName,
  queryPermission: typeof check,
  queryNotifications: typeof checkNotifications
) {
  if (name === 'notifications') {
    // iOS shows its own recording indicator, and the app posts no notification there.
    return Platform.OS === 'android' ? (await queryNotifications()).status : 'granted';
  }
  const permission = findSystemPermission(name);
  return permission ? queryPermission(permission) : 'granted';
}

export const permissions: PermissionService = {
  async check(name) {
    const status = await queryStatus(name, check, checkNotifications);
    // From `check`, the library's `denied` means that the permission can be requested.
    return status === 'denied' ? 'undetermined' : status;
  },
  request: name => queryStatus(name, request, requestNotifications),
  openSettings: () => openSettings('application'),
};
