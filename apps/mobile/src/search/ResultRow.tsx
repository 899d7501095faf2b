import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchResult } from '../api';
import { radii, spacing, Text, ToolIcon, Touchable } from '../design';
import { MediaThumbnail } from '../device';
import { useFormatters } from '../i18n';
import { selectDocumentById, selectMediaItemById, useAppSelector } from '../state';
import { HighlightedText } from './HighlightedText';

const PICTURE_SIZE = 40;
const RESULT_TOOLS = {
  conversation: 'chat',
  document: 'pdf',
  transcript: 'transcribe',
  media: 'image',
} as const;

interface ResultProps {
  result: SearchResult;
}

function useOpenResult({ type, id, messageId, page, startSec }: SearchResult): () => void {
  const navigation = useNavigation();
  const status = useAppSelector(state => selectDocumentById(state, id)?.status);
  return () => {
    switch (type) {
      case 'conversation':
        return navigation.navigate('Chat', {
          conversationId: id,
          messageId: messageId ?? undefined,
        });
      case 'document':
        if (page !== null) return navigation.navigate('DocumentPage', { documentId: id, page });
        if (status === 'ready') return navigation.navigate('Chat', { documentId: id });
        return navigation.navigate('Documents');
      case 'transcript':
        return navigation.navigate('Transcript', {
          transcriptId: id,
          startSec: startSec ?? undefined,
        });
      case 'media':
        return navigation.navigate('MediaViewer', { mediaId: id });
    }
  };
}

function ResultPicture({ result }: ResultProps) {
  const mediaItem = useAppSelector(state => selectMediaItemById(state, result.id));
  if (!mediaItem) return <ToolIcon tool={RESULT_TOOLS[result.type]} size={PICTURE_SIZE} />;
  return (
    <View style={styles.thumbnail}>
      <MediaThumbnail item={mediaItem} />
    </View>
  );
}

/** Shows the page or the time of the match, or else its date. */
function ResultLocation({ result: { type, page, startSec, createdAt } }: ResultProps) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const pageLabel = page === null ? null : t('chat.pageChip', { page });
  const location = startSec === null ? pageLabel : formatDuration(startSec);
  return (
    <Text
      variant="caption"
      font={location ? 'semibold' : 'regular'}
      color={location ? RESULT_TOOLS[type] : 'textMuted'}
    >
      {location ?? formatRelativeDate(createdAt)}
    </Text>
  );
}

export function ResultRow({ result }: ResultProps) {
  const openResult = useOpenResult(result);
  const { title, snippet } = result;
  const hasSnippet = snippet !== '' && snippet !== title;
  return (
    <Touchable testID={`search-result-${result.type}`} style={styles.row} onPress={openResult}>
      <ResultPicture result={result} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <HighlightedText
            text={title}
            ranges={result.titleHighlights}
            font="semibold"
            numberOfLines={hasSnippet ? 1 : 2}
            style={styles.title}
          />
          <ResultLocation result={result} />
        </View>
        {hasSnippet && (
          <HighlightedText
            text={snippet}
            ranges={result.snippetHighlights}
            variant="secondary"
            color="textMuted"
            numberOfLines={2}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 10 },
  thumbnail: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  texts: { flex: 1, minHeight: PICTURE_SIZE, justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
