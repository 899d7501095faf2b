import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, EmptyState, Header, joinDetails, Screen } from '../design';
import { findLanguage, useFormatters } from '../i18n';
import type { RootScreenProps } from '../navigation/types';
import { selectTranscriptById, useAppSelector } from '../state';
import { TranscriptActions, TranscriptBody } from '../transcripts';

export function TranscriptScreen({ navigation, route }: RootScreenProps<'Transcript'>) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const { transcriptId, startSec, isOpenedFromChat } = route.params;
  const transcript = useAppSelector(state => selectTranscriptById(state, transcriptId));

  if (!transcript) {
    return (
      <Screen testID="transcript-screen">
        <Header title={t('tools.transcribe')} onBack={navigation.goBack} />
        <EmptyState
          tools={['pdf', 'transcribe', 'chat']}
          message={t('errors.not_found')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const subtitle = joinDetails(
    formatRelativeDate(transcript.createdAt),
    formatDuration(transcript.durationSec),
    findLanguage(transcript.language ?? '')?.nativeName
  );
  return (
    <Screen testID="transcript-screen">
      <Header title={transcript.title} subtitle={subtitle} onBack={navigation.goBack}>
        <TranscriptActions transcript={transcript} onDeleted={navigation.goBack} />
      </Header>
      <TranscriptBody transcript={transcript} startSec={startSec} />
      <BottomBar>
        <Button
          testID="transcript-ask"
          icon={MessageCircle}
          label={t('transcript.ask')}
          onPress={() =>
            isOpenedFromChat ? navigation.goBack() : navigation.navigate('Chat', { transcriptId })
          }
        />
      </BottomBar>
    </Screen>
  );
}
