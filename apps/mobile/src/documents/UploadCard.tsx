import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../api';
import { joinDetails, ProgressBar } from '../design';
import { useErrorMessage, useFormatters } from '../i18n';
import {
  documentUploadRemoved,
  selectIsOffline,
  uploadDocument,
  useAppDispatch,
  useAppSelector,
  type DocumentUpload,
} from '../state';
import { FileCard } from './FileCard';

/** Sending the same file again gives these errors again. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = ['unsupported_file', 'file_too_large'];

interface UploadCardProps {
  upload: DocumentUpload;
  onRetry: (jobId: string) => void;
}

export function UploadCard({
  upload: { id, file, progress, errorCode },
  onRetry,
}: UploadCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { formatFileSize, formatPercent } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const removeAction = {
    testID: 'document-remove',
    icon: X,
    label: t(errorCode ? 'common.remove' : 'common.cancel'),
    onPress: () => dispatch(documentUploadRemoved(id)),
  };

  function handleRetryPress() {
    onRetry(id);
    void dispatch(uploadDocument(id, file));
  }

  if (errorCode) {
    const canRetry = !PERMANENT_ERROR_CODES.includes(errorCode);
    return (
      <FileCard
        testID="upload-failed"
        fileName={file.name}
        status={formatFileSize(file.sizeBytes)}
        errorMessage={getErrorMessage(errorCode)}
        action={removeAction}
        retry={canRetry ? { isDisabled: isOffline, onPress: handleRetryPress } : undefined}
      />
    );
  }
  return (
    <FileCard
      testID="document-uploading"
      fileName={file.name}
      status={joinDetails(t('documents.uploading'), formatPercent(progress))}
      action={removeAction}
    >
      <ProgressBar progress={progress} color="pdf" label={t('documents.uploading')} />
    </FileCard>
  );
}
