import type { DeviceFile } from '../../src/native';

export function createDeviceFile(blob: Blob, name: string): DeviceFile {
  // MediaRecorder appends codec parameters, which a phone's MIME types never carry.
  const mimeType = blob.type.replace(/;.*/, '') || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

export async function readBlob(file: DeviceFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

/** Gives the file to the person at the browser, in place of a gallery or a share target. */
export function downloadInBrowser(file: DeviceFile): void {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}
