import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { AudioRecorderService, AudioRecording, RecordingListener } from '../audioRecorder';
import { createDirectory, STORAGE_DIRECTORY } from './fileSystem';
import { startMicrophoneService } from './microphoneService';
import { createOperationQueue } from '../operationQueue';
import {
  assembleRecording,
  deleteRecordingFiles,
  getSegmentPath,
  listRecordings,
} from './recordingFiles';
import { startSegment } from './recordingSegment';

const UNFINISHED_DIRECTORY = `${STORAGE_DIRECTORY}/unfinished`;

const openDirectories = new Set<string>();

/**
 * Starts a new segment on every resume. The library's own resume is not used, because after an
 * interruption iOS restarts the file and erases what it held.
 */
async function openRecording(
  directory: string,
  listener: RecordingListener,
  onClose: () => void
): Promise<AudioRecording> {
  const enqueueOperation = createOperationQueue();
  let stopSegment: (() => Promise<void>) | null = null;
  let segmentCount = 0;
  let durationSec = 0;

  async function openSegment() {
    const offsetSec = durationSec;
    stopSegment ??= await startSegment(getSegmentPath(directory, segmentCount++), {
      onProgress(progress) {
        durationSec = offsetSec + progress.durationSec;
        listener.onProgress({ ...progress, durationSec });
      },
      onInterruption() {
        void enqueueOperation(closeSegment);
        listener.onInterruption();
      },
    });
  }

  async function closeSegment() {
    await stopSegment?.();
    stopSegment = null;
  }

  function closeRecording<Result>(handleFiles: (directory: string) => Promise<Result>) {
    return enqueueOperation(() => closeSegment().then(() => handleFiles(directory)))
      .catch(() => null)
      .finally(onClose);
  }

  await createDirectory(directory);
  await openSegment();
  return {
    pause: () => enqueueOperation(closeSegment),
    resume: () => enqueueOperation(openSegment).catch(() => listener.onInterruption()),
    stop: () => closeRecording(assembleRecording),
    discard: async () => void (await closeRecording(deleteRecordingFiles)),
  };
}

export const audioRecorder: AudioRecorderService = {
  async start(listener, notification) {
    const directory = `${notification ? UNFINISHED_DIRECTORY : CachesDirectoryPath}/${createUuid()}`;
    let stopService = () => {};
    function releaseRecording() {
      stopService();
      openDirectories.delete(directory);
    }

    openDirectories.add(directory);
    try {
      // The joined file is a sibling of `directory`, and must be excluded from backups too.
      await createDirectory(UNFINISHED_DIRECTORY);
      if (notification)
        stopService = await startMicrophoneService(notification, listener.onStopRequest);
      return await openRecording(directory, listener, releaseRecording);
    } catch {
      releaseRecording();
      await deleteRecordingFiles(directory);
      return null;
    }
  },

  async recoverRecordings() {
    const recordings = [...(await listRecordings(UNFINISHED_DIRECTORY))];
    return Promise.all(
      recordings
        .filter(([directory]) => !openDirectories.has(directory))
        .map(async ([directory, modifiedAt]) => {
          const recorded = await assembleRecording(directory).catch(() => null);
          return recorded && { ...recorded, createdAt: modifiedAt.toISOString() };
        })
    );
  },
};
