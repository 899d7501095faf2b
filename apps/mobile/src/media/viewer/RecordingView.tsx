import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ErrorState, toolIcons } from '../../design';
import { useFormatters } from '../../i18n';
import { useServices } from '../../native';
import type { Recording } from '../../state';
import { MediaDetails } from './MediaDetails';
import { VideoFrame } from './VideoFrame';

export function RecordingView({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const { formatDuration, formatFileSize } = useFormatters();
  const [hasFailed, setHasFailed] = useState(false);
  const { id, file, durationSec, createdAt, hasAudio } = recording;
  const label = t('media.types.recording');
  return (
    <>
      <VideoFrame
        uri={files.resolveFile(file).uri}
        accessibilityLabel={label}
        hasFailed={hasFailed}
        fallback={
          <ErrorState message={t('media.loadFailed')} onRetry={() => setHasFailed(false)} />
        }
        onError={() => setHasFailed(true)}
      />
      <MediaDetails
        description={label}
        facts={[formatDuration(Math.round(durationSec)), formatFileSize(file.sizeBytes)]}
        createdAt={createdAt}
      >
        {hasAudio && (
          <ChipRow>
            <Chip
              testID="next-transcribe"
              icon={toolIcons.transcribe}
              label={t('tools.transcribe')}
              onPress={() => navigation.navigate('Transcribe', { recordingId: id })}
            />
          </ChipRow>
        )}
      </MediaDetails>
    </>
  );
}
