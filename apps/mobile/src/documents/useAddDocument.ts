import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getMaxFileBytes, MAX_FILE_MEGABYTES } from '../api';
import { useServices } from '../native';
import {
  selectIsOffline,
  selectRemainingQuota,
  uploadDocument,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

export interface AddDocumentAction {
  /** Opens the file picker, or the Paywall when today's PDFs are used up. */
  start: () => void;
  isDisabled: boolean;
  errorMessage: string | null;
}

/** `onUploadStart` receives the ID that the document and its job will have. */
export function useAddDocument(onUploadStart: (id: string) => void): AddDocumentAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const remainingCount = useAppSelector(state => selectRemainingQuota(state, 'document'));
  const { run } = useAsyncAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickAndUpload() {
    const result = await filePicker.pickFile('pdf', getMaxFileBytes('pdf'));
    if (result.status === 'tooLarge') {
      setErrorMessage(t('documents.maxSize', { max: MAX_FILE_MEGABYTES.pdf }));
    } else if (result.status === 'failed') {
      setErrorMessage(t('documents.pickFailed'));
    } else if (result.status === 'picked') {
      const id = createUuid();
      onUploadStart(id);
      void dispatch(uploadDocument(id, result.file));
    }
  }

  function start() {
    if (isOffline) return;
    setErrorMessage(null);
    if (remainingCount === 0) navigation.navigate('Paywall', { quotaType: 'document' });
    else run(pickAndUpload);
  }

  return { start, isDisabled: isOffline, errorMessage };
}
