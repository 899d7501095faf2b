import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import List from 'lucide-react-native/icons/list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../api';
import { ActionSheet, ConfirmDialog } from '../design';

const INTENTS = [
  { intent: 'summarize', icon: ScrollText },
  { intent: 'key_points', icon: List },
  { intent: 'quiz', icon: GraduationCap },
] as const;

interface DocumentMenuProps {
  document: Document;
  isVisible: boolean;
  onClose: () => void;
  /** Runs after the user has confirmed. */
  onDelete: () => void;
}

export function DocumentMenu({ document, onDelete, ...sheetProps }: DocumentMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const documentId = document.id;
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={document.fileName}
        actions={[
          ...INTENTS.map(({ intent, icon }) => ({
            testID: `document-${intent}`,
            icon,
            label: t(`chat.intents.${intent}`),
            onPress: () => navigation.navigate('Chat', { documentId, intent }),
          })),
          {
            testID: 'document-pages',
            icon: BookOpen,
            label: t('documents.viewPages'),
            onPress: () => navigation.navigate('DocumentPage', { documentId, page: 1 }),
          },
          {
            testID: 'document-delete',
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('documents.deleteTitle')}
        message={t('documents.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={onDelete}
      />
    </>
  );
}
