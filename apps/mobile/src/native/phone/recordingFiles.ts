/**
 * A recording at `directory` is a series of numbered ADTS segments, joined into `<directory>.aac`.
 * Unlike MP4, ADTS has no index to finalize: it stays playable when the process is killed, and
 * segments join by concatenation.
 */
import { appendFile, exists, moveFile, read, readDir } from '@dr.pogodin/react-native-fs';

import type { RecordedAudio } from '../audioRecorder';
import { deletePath, describeFile, toFileUri } from './fileSystem';
import { inspectMedia } from './inspectMedia';

const EXTENSION = '.aac';
const FILE_DESCRIPTION = { name: `recording${EXTENSION}`, mimeType: 'audio/aac' };
const BYTES_PER_SEC = 8000;
const COPY_CHUNK_BYTES = 1024 * 1024;

/** iOS chooses the container from the extension. */
export function getSegmentPath(directory: string, segmentIndex: number): string {
  return `${directory}/${segmentIndex}${EXTENSION}`;
}

async function joinSegments(directory: string, outputPath: string): Promise<void> {
  const segments = await readDir(directory);
  segments.sort((first, second) => parseInt(first.name, 10) - parseInt(second.name, 10));
  // Beside remaining segments, an output file is a partial result of an earlier attempt.
  if (segments.length > 0) await deletePath(outputPath);
  if (segments.length === 1 && segments[0]) return moveFile(segments[0].path, outputPath);
  for (const { path, size } of segments) {
    for (let offset = 0; offset < size; offset += COPY_CHUNK_BYTES) {
      await appendFile(outputPath, await read(path, COPY_CHUNK_BYTES, offset, 'base64'), 'base64');
    }
  }
}

export async function deleteRecordingFiles(directory: string): Promise<void> {
  await Promise.all([deletePath(directory), deletePath(directory + EXTENSION)]);
}

async function readRecording(path: string): Promise<RecordedAudio | null> {
  if (!(await exists(path))) return null;
  const file = await describeFile(toFileUri(path), FILE_DESCRIPTION);
  // The device may refuse a file that ends inside a frame, which the server still decodes.
  const durationSec =
    (await inspectMedia(file.uri))?.durationSec ?? Math.floor(file.sizeBytes / BYTES_PER_SEC);
  return durationSec > 0 ? { file, durationSec } : null;
}

/** Resolves to null for an empty recording. When it rejects, the segments are still intact. */
export async function assembleRecording(directory: string): Promise<RecordedAudio | null> {
  if (await exists(directory)) await joinSegments(directory, directory + EXTENSION);
  await deletePath(directory);
  const recorded = await readRecording(directory + EXTENSION);
  if (!recorded) await deleteRecordingFiles(directory);
  return recorded;
}

/** Maps the directory of each recording in `rootDirectory`, joined or not, to its last change. */
export async function listRecordings(rootDirectory: string): Promise<Map<string, Date>> {
  const entries = (await exists(rootDirectory)) ? await readDir(rootDirectory) : [];
  return new Map(
    entries.map(({ name, mtime }) => [
      `${rootDirectory}/${name.replace(EXTENSION, '')}`,
      mtime ?? new Date(),
    ])
  );
}
