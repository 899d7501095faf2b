/** `gallery` is add-only access. */
export type PermissionName = 'microphone' | 'camera' | 'gallery' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Never prompts. Android reports a refused permission as `undetermined`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export function isPermissionGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}
