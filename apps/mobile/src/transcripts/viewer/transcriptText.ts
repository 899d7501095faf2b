import type { TranscriptSegment } from '../../api';

export function formatPlainText(
  segments: readonly TranscriptSegment[],
  formatDuration: (sec: number) => string
): string {
  return segments.map(({ startSec, text }) => `[${formatDuration(startSec)}] ${text}`).join('\n');
}

/** Returns `HH:MM:SS,mmm`. */
function formatSubtitleTime(timeSec: number): string {
  return new Date(Math.round(timeSec * 1000)).toISOString().slice(11, 23).replace('.', ',');
}

/** Formats SubRip (SRT) subtitles. A blank line ends a cue, so each text becomes one line. */
export function formatSubtitles(segments: readonly TranscriptSegment[]): string {
  return segments
    .map(({ startSec, endSec, text }, index) => {
      const timing = `${formatSubtitleTime(startSec)} --> ${formatSubtitleTime(endSec)}`;
      return `${index + 1}\n${timing}\n${text.replace(/\s*\n\s*/g, ' ')}\n`;
    })
    .join('\n');
}

/** Returns the index of the segment that shows `positionSec`, or -1 before the first segment. */
export function findSegmentIndex(
  segments: readonly TranscriptSegment[],
  positionSec: number
): number {
  const nextIndex = segments.findIndex(({ startSec }) => startSec > positionSec);
  return (nextIndex === -1 ? segments.length : nextIndex) - 1;
}
