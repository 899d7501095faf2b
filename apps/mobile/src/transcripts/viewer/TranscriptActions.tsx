import Captions from 'lucide-react-native/icons/captions';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transcript } from '../../api';
import { ActionSheet, ConfirmDialog, IconButton, PromptDialog } from '../../design';
import { useErrorToast } from '../../device';
import { useErrorMessage } from '../../i18n';
import { useAppDispatch, useAsyncAction } from '../../state';
import { deleteTranscript, renameTranscript } from './requests';
import { useTranscriptExport } from './useTranscriptExport';

const MAX_TITLE_LENGTH = 200;

interface TranscriptActionsProps {
  transcript: Transcript;
  onDeleted: () => void;
}

export function TranscriptActions({ transcript, onDeleted }: TranscriptActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const rename = useAsyncAction();
  const { isReady, copyTranscript, shareText, shareSubtitles } = useTranscriptExport(transcript);
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);

  function handleDelete() {
    dispatch(deleteTranscript(transcript.id)).then(onDeleted, showError);
  }

  return (
    <>
      <IconButton
        testID="transcript-copy"
        icon={Copy}
        label={t('common.copy')}
        isDisabled={!isReady}
        onPress={copyTranscript}
      />
      <IconButton
        testID="transcript-menu"
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => setOpenModal('menu')}
      />
      <ActionSheet
        isVisible={openModal === 'menu'}
        onClose={closeModal}
        actions={[
          {
            icon: Share,
            label: t('transcript.shareText'),
            isDisabled: !isReady,
            onPress: shareText,
          },
          {
            icon: Captions,
            label: t('transcript.shareSubtitles'),
            isDisabled: !isReady,
            onPress: shareSubtitles,
          },
          {
            icon: Pencil,
            label: t('common.rename'),
            testID: 'transcript-rename',
            onPress: () => setOpenModal('rename'),
          },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setOpenModal('delete'),
          },
        ]}
      />
      <PromptDialog
        isVisible={openModal === 'rename'}
        title={t('common.rename')}
        label={t('transcript.titleLabel')}
        initialValue={transcript.title}
        maxCodePoints={MAX_TITLE_LENGTH}
        confirmLabel={t('common.save')}
        isLoading={rename.isPending}
        error={rename.error ? getErrorMessage(rename.error) : null}
        onSubmit={title =>
          rename.run(() => dispatch(renameTranscript(transcript.id, title)).then(closeModal))
        }
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={openModal === 'delete'}
        title={t('transcript.deleteTitle')}
        message={t('transcript.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={handleDelete}
        onClose={closeModal}
      />
    </>
  );
}
