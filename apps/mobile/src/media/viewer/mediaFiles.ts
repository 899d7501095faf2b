import type { MediaItem } from '../../api';
import type { DeviceFile, WriteResult } from '../../native';
import { fetchMediaItem, type AppThunk, type Recording } from '../../state';

export type ViewerItem = MediaItem | Recording;

const MAX_NAME_CODE_POINTS = 40;

/** The MIME subtypes that are not their own file extension. */
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
};

function buildFileName({ title, prompt, mimeType }: MediaItem): string {
  const words = (title ?? prompt).replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_NAME_CODE_POINTS).join('').trim() || 'Octavo';
  return `${stem}.${EXTENSIONS[mimeType] ?? mimeType.split('/')[1]}`;
}

/** Resolves to a local file with the item's content. Synced media is downloaded from a fresh URL. */
export function loadMediaFile(item: ViewerItem): AppThunk<Promise<WriteResult<DeviceFile>>> {
  return async (dispatch, _getState, { services: { files } }) => {
    if (item.type === 'recording') return { status: 'written', file: files.resolveFile(item.file) };
    const { remoteUrl, mimeType } = await dispatch(fetchMediaItem(item.id));
    return files.downloadFile(remoteUrl, { name: buildFileName(item), mimeType });
  };
}
