import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Message } from '../../api';
import type { CitationRenderer } from '../../markdown';
import { CitationChip } from './CitationChip';
import { PassageCard } from './PassageCard';

export interface CitationSource {
  documentId?: string;
  transcriptId?: string;
}

/** A page chip opens its passage, and a time chip opens the transcript. Other chats have no chips. */
export function useCitationRenderer(
  { citations, sourceChunks }: Message,
  { documentId, transcriptId }: CitationSource
): CitationRenderer | undefined {
  const navigation = useNavigation();
  return useMemo(() => {
    if (!documentId && !transcriptId) return undefined;
    return {
      // The server confirms citations when the answer ends; until then a chip is disabled.
      renderMarker({ citation, source }, toggleDetail, isExpanded) {
        if (citation.type === 'page' && documentId) {
          const isDisabled = !citations.includes(citation.page);
          return (
            <CitationChip
              citation={citation}
              isDisabled={isDisabled}
              isExpanded={isExpanded}
              onPress={toggleDetail}
            />
          );
        }
        if (citation.type === 'time' && transcriptId) {
          const { startSec } = citation;
          const openTranscript = () =>
            navigation.navigate('Transcript', { transcriptId, startSec, isOpenedFromChat: true });
          return (
            <CitationChip
              citation={citation}
              isDisabled={!citations.includes(startSec)}
              onPress={openTranscript}
            />
          );
        }
        return source;
      },
      renderDetail({ citation }, claim) {
        if (citation.type !== 'page' || !documentId) return null;
        const { page } = citation;
        const passage = sourceChunks
          .filter(chunk => chunk.page === page)
          .map(chunk => chunk.text)
          .join(' ');
        const openPage = () => navigation.navigate('DocumentPage', { documentId, page });
        return <PassageCard page={page} passage={passage} claim={claim} onOpenPage={openPage} />;
      },
    };
  }, [citations, documentId, navigation, sourceChunks, transcriptId]);
}
