import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { DeviceFile } from '../files';
import type { ScreenClip } from '../screenRecorder';
import { describeFile } from './fileSystem';
import { inspectMedia } from './inspectMedia';

async function createThumbnail(videoUri: string, timeSec: number): Promise<DeviceFile | null> {
  try {
    const { uri } = await getThumbnailAsync(videoUri, {
      time: Math.floor(timeSec * 1000),
      quality: 0.6,
    });
    return await describeFile(uri, { name: 'thumbnail.jpg', mimeType: 'image/jpeg' });
  } catch {
    return null;
  }
}

/** Resolves to null for an MP4 that was never finalized, as after the process was killed. */
export async function readScreenClip(uri: string): Promise<ScreenClip | null> {
  const info = await inspectMedia(uri);
  if (!info) return null;
  return {
    ...info,
    file: await describeFile(uri, { name: 'recording.mp4', mimeType: 'video/mp4' }),
    // The first and last frames show the Recorder screen.
    thumbnail: await createThumbnail(uri, info.durationSec / 2),
  };
}
