import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api';
import { ActionSheet, ConfirmDialog, type SheetAction } from '../../design';
import { useErrorToast } from '../../device';
import { convertToPlainText, useCopyText } from '../../markdown';
import { deleteMessage, messageDiscarded, useAppDispatch } from '../../state';
import type { CitationSource } from '../citations/useCitationRenderer';
import { isUnsent, type ThreadMessage } from '../thread/buildTurns';
import { useSelection, type Selection } from '../useSelection';
import { SelectTextSheet } from './SelectTextSheet';
import type { AnswerActions } from './useAnswerActions';
import { useReferenceActions } from './useReferenceActions';

interface MessageMenuProps extends CitationSource {
  menu: Selection<ThreadMessage>;
  /** The question that can be edited now, if any. */
  editableId: string | undefined;
  getAnswerActions: (answer: Message) => AnswerActions;
  onEdit: (question: Message) => void;
}

export function MessageMenu({
  menu,
  editableId,
  getAnswerActions,
  onEdit,
  ...source
}: MessageMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const showError = useErrorToast();
  const answer =
    menu.item && !isUnsent(menu.item) && menu.item.role === 'assistant' ? menu.item : {};
  const referenceActions = useReferenceActions(answer, source);
  const textSheet = useSelection<string>();
  const deletionDialog = useSelection<ThreadMessage>();

  function listRoleActions(message: Message): SheetAction[] {
    if (message.role === 'assistant') {
      return [...Object.values(getAnswerActions(message)), ...referenceActions];
    }
    if (message.id !== editableId) return [];
    return [
      {
        testID: 'action-edit',
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => onEdit(message),
      },
    ];
  }

  function listActions(message: ThreadMessage): SheetAction[] {
    const { content } = message;
    const isDisabled = content === '';
    const isMarkdown = !isUnsent(message) && message.role === 'assistant';
    return [
      {
        testID: 'action-copy',
        label: t('common.copy'),
        icon: Copy,
        isDisabled,
        onPress: () => copyText(content),
      },
      {
        testID: 'action-select-text',
        label: t('chat.selectText'),
        icon: TextCursor,
        isDisabled,
        onPress: () => textSheet.open(isMarkdown ? convertToPlainText(content) : content),
      },
      ...(isUnsent(message) ? [] : listRoleActions(message)),
      {
        testID: 'action-delete',
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletionDialog.open(message),
      },
    ];
  }

  function handleDeleteConfirm() {
    const message = deletionDialog.item;
    if (!message) return;
    if (isUnsent(message)) dispatch(messageDiscarded(message));
    else dispatch(deleteMessage(message.id)).catch(showError);
  }

  return (
    <>
      <ActionSheet
        {...menu.modalProps}
        testID="message-menu"
        actions={menu.item ? listActions(menu.item) : []}
      />
      <SelectTextSheet {...textSheet.modalProps} text={textSheet.item ?? ''} />
      <ConfirmDialog
        {...deletionDialog.modalProps}
        title={t('chat.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={handleDeleteConfirm}
      />
    </>
  );
}
