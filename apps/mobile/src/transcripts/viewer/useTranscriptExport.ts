import { useTranslation } from 'react-i18next';

import type { Transcript } from '../../api';
import { useToast } from '../../design';
import { useFormatters } from '../../i18n';
import { useCopyText } from '../../markdown';
import { useServices, type DialogOutcome } from '../../native';
import { formatPlainText, formatSubtitles } from './transcriptText';
import { useTranscriptSegments } from './useTranscriptSegments';

interface TranscriptExport {
  isReady: boolean;
  copyTranscript(): void;
  shareText(): Promise<void>;
  shareSubtitles(): Promise<void>;
}

export function useTranscriptExport({ id, title }: Transcript): TranscriptExport {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { files, share } = useServices();
  const copyText = useCopyText();
  const showToast = useToast();
  const loadedSegments = useTranscriptSegments(id).segments;
  const segments = loadedSegments ?? [];

  function reportOutcome(outcome: DialogOutcome) {
    if (outcome === 'failed') showToast({ message: t('errors.unknown') });
  }

  return {
    isReady: loadedSegments !== undefined,
    copyTranscript: () => copyText(formatPlainText(segments, formatDuration)),
    async shareText() {
      reportOutcome(
        await share.shareText(`${title}\n\n${formatPlainText(segments, formatDuration)}`)
      );
    },
    async shareSubtitles() {
      const result = await files.writeFile(formatSubtitles(segments), {
        name: `${title}.srt`,
        mimeType: 'application/x-subrip',
      });
      reportOutcome(result.status === 'written' ? await share.shareFile(result.file) : 'failed');
    },
  };
}
