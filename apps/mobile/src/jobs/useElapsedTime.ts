import type { Job } from '../api';
import { useElapsedSec } from '../device';
import { useFormatters } from '../i18n';

/** Returns the job's formatted duration, which advances each second until the job finishes. */
export function useElapsedTime({ createdAt, finishedAt }: Job): string {
  const { formatDuration } = useFormatters();
  const startMs = Date.parse(createdAt);
  const elapsedSec = useElapsedSec(startMs);
  return formatDuration(
    finishedAt === null ? elapsedSec : Math.ceil((Date.parse(finishedAt) - startMs) / 1000)
  );
}
