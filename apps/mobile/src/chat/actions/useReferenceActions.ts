import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api';
import { toolIcons, type SheetAction } from '../../design';
import { useFormatters } from '../../i18n';
import { listReferences, type Reference } from '../../markdown';
import { useServices } from '../../native';
import type { CitationSource } from '../citations/useCitationRenderer';

/** Lists an answer's links and confirmed citations as menu rows, which are full touch targets. */
export function useReferenceActions(
  { content = '', citations = [] }: Partial<Message>,
  { documentId, transcriptId }: CitationSource
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const { links } = useServices();
  const references = useMemo(() => listReferences(content), [content]);

  function createAction(reference: Reference): SheetAction | null {
    if (reference.type === 'link') {
      const { url, label } = reference;
      return {
        testID: 'action-open-link',
        label,
        subtitle: label === url ? undefined : url,
        numberOfLines: 1,
        icon: Link,
        onPress: () => void links.openUrl(url),
      };
    }
    if (reference.type === 'page') {
      const { page } = reference;
      if (!documentId || !citations.includes(page)) return null;
      return {
        testID: 'action-open-citation',
        label: t('chat.page', { page }),
        icon: toolIcons.pdf,
        onPress: () => navigation.navigate('DocumentPage', { documentId, page }),
      };
    }
    const { startSec } = reference;
    if (!transcriptId || !citations.includes(startSec)) return null;
    return {
      testID: 'action-open-citation',
      label: formatDuration(startSec),
      icon: toolIcons.transcribe,
      onPress: () =>
        navigation.navigate('Transcript', { transcriptId, startSec, isOpenedFromChat: true }),
    };
  }

  return references.flatMap(reference => createAction(reference) ?? []);
}
