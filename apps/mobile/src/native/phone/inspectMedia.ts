import { mediaModule, type MediaInfo } from './mediaModule';

/** Resolves to null when the device cannot decode the file at `uri`, or the file is empty. */
export async function inspectMedia(uri: string): Promise<MediaInfo | null> {
  const info = await mediaModule.inspectMedia(uri).catch(() => null);
  return info && info.durationSec > 0 ? info : null;
}
