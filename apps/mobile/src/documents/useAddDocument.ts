import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../native';
import {
  selectIsOffline,
  selectRemainingQuota,
  uploadDocument,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

const MAX_PDF_MEGABYTES = 20;
const MAX_PDF_BYTES = MAX_PDF_MEGABYTES * 1024 * 1024;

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
    const result = await filePicker.pickFile('pdf', MAX_PDF_BYTES);
    if (result.status === 'tooLarge') {
      setErrorMessage(t('documents.maxSize', { max: MAX_PDF_MEGABYTES }));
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
