import type { DeviceFile } from '../../src/native';

/** Something that the app handed to the operating system. */
export interface DeviceLogEntry extends Partial<DeviceFile> {
  type: 'gallery' | 'share' | 'export' | 'clipboard' | 'link' | 'settings';
  text?: string;
}

const entries: DeviceLogEntry[] = [];

export function appendToDeviceLog(entry: DeviceLogEntry): void {
  entries.push(entry);
}

export function getDeviceLog(): DeviceLogEntry[] {
  return entries;
}
