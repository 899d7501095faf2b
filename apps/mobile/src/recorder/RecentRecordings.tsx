import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  joinDetails,
  ListRow,
  radii,
  SectionLabel,
  ToolIcon,
  useToast,
} from '../design';
import { useFormatters } from '../i18n';
import { useServices } from '../native';
import { selectRecordings, useAppSelector, type Recording } from '../state';

const MAX_ROW_COUNT = 3;
const THUMBNAIL_SIZE = 56;

interface RecentRecordingsProps {
  onOpen: (recordingId: string) => void;
}

export function RecentRecordings({ onOpen }: RecentRecordingsProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatFileSize } = useFormatters();
  const { files, share } = useServices();
  const showToast = useToast();
  const recordings = useAppSelector(selectRecordings).slice(0, MAX_ROW_COUNT);
  if (recordings.length === 0) return null;

  async function shareRecording({ file }: Recording) {
    const outcome = await share.shareFile(files.resolveFile(file));
    if (outcome === 'failed') showToast({ message: t('errors.unknown') });
  }

  return (
    <View>
      <SectionLabel>{t('recorder.recent')}</SectionLabel>
      {recordings.map(recording => (
        <ListRow
          key={recording.id}
          testID="recent-recording"
          title={t('recorder.name', { date: formatDate(recording.createdAt) })}
          subtitle={joinDetails(
            formatDuration(Math.round(recording.durationSec)),
            formatFileSize(recording.file.sizeBytes)
          )}
          leading={
            recording.thumbnail ? (
              <Image
                source={{ uri: files.resolveFile(recording.thumbnail).uri }}
                accessibilityLabel=""
                style={styles.thumbnail}
              />
            ) : (
              <ToolIcon tool="recorder" size={THUMBNAIL_SIZE} />
            )
          }
          trailing={
            <IconButton
              testID="recent-recording-share"
              icon={Share}
              color="textMuted"
              label={t('common.share')}
              onPress={() => void shareRecording(recording)}
            />
          }
          onPress={() => onOpen(recording.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});
