import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails, ListRow, SectionLabel, ToolIcon } from '../../design';
import { useFormatters } from '../../i18n';
import { selectTranscripts, useAppSelector } from '../../state';

const RECENT_COUNT = 3;

export function RecentTranscripts({ onOpen }: { onOpen: (transcriptId: string) => void }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const transcripts = useAppSelector(selectTranscripts).slice(0, RECENT_COUNT);
  if (transcripts.length === 0) return null;
  return (
    <View>
      <SectionLabel>{t('transcribe.recent')}</SectionLabel>
      {transcripts.map(({ id, title, createdAt, durationSec }) => (
        <ListRow
          key={id}
          testID="recent-transcript"
          leading={<ToolIcon tool="transcribe" />}
          title={title}
          subtitle={joinDetails(formatRelativeDate(createdAt), formatDuration(durationSec))}
          numberOfLines={1}
          hasChevron
          onPress={() => onOpen(id)}
        />
      ))}
    </View>
  );
}
