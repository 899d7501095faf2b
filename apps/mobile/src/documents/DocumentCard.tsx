import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Document } from '../api';
import { joinDetails } from '../design';
import { useElapsedSec } from '../device';
import { useErrorMessage, useFormatters } from '../i18n';
import {
  deleteDocument,
  retryJob,
  selectIsOffline,
  selectJobById,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';
import { DocumentMenu } from './DocumentMenu';
import { FileCard } from './FileCard';

interface DocumentProps {
  document: Document;
}

interface DocumentCardProps extends DocumentProps {
  onRetry: (jobId: string) => void;
}

function useDocumentRequest(documentId: string) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isPending, error } = useAsyncAction();
  return {
    run,
    remove: () => run(() => dispatch(deleteDocument(documentId))),
    isDisabled: isOffline || isPending,
    errorMessage: error ? getErrorMessage(error) : null,
  };
}

function ProcessingCard({ document }: DocumentProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { remove, isDisabled, errorMessage } = useDocumentRequest(document.id);
  const job = useAppSelector(state => selectJobById(state, document.jobId));
  const elapsedSec = useElapsedSec(Date.parse((job ?? document).createdAt));
  return (
    <FileCard
      testID="document-processing"
      fileName={document.fileName}
      status={joinDetails(t('jobs.running.document'), formatDuration(elapsedSec))}
      isBusy
      errorMessage={errorMessage}
      action={{
        testID: 'document-remove',
        icon: X,
        label: t('common.cancel'),
        isDisabled,
        onPress: remove,
      }}
    />
  );
}

function FailedCard({ document, onRetry }: DocumentCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { run, remove, isDisabled, errorMessage } = useDocumentRequest(document.id);
  const canRetry = useAppSelector(state => selectJobById(state, document.jobId)?.canRetry);
  const retry = () =>
    run(async () => onRetry((await dispatch(retryJob(document.jobId, createUuid()))).id));
  return (
    <FileCard
      testID="document-failed"
      fileName={document.fileName}
      status={t('jobs.notCharged')}
      errorMessage={errorMessage ?? getErrorMessage(document.error)}
      action={{
        testID: 'document-remove',
        icon: Trash,
        label: t('common.delete'),
        isDisabled,
        onPress: remove,
      }}
      retry={canRetry ? { isDisabled, onPress: retry } : undefined}
    />
  );
}

function ReadyCard({ document }: DocumentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFileSize, formatRelativeDate } = useFormatters();
  const { remove, errorMessage } = useDocumentRequest(document.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <FileCard
        testID="document-ready"
        fileName={document.fileName}
        status={joinDetails(
          t('chat.pageCount', { count: document.pageCount }),
          formatFileSize(document.sizeBytes),
          formatRelativeDate(document.createdAt)
        )}
        errorMessage={errorMessage}
        onPress={() => navigation.navigate('Chat', { documentId: document.id })}
        action={{
          testID: 'document-more',
          icon: Ellipsis,
          label: t('common.more'),
          onPress: () => setIsMenuVisible(true),
        }}
      />
      <DocumentMenu
        document={document}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDelete={remove}
      />
    </>
  );
}

export function DocumentCard({ document, onRetry }: DocumentCardProps) {
  switch (document.status) {
    case 'processing':
      return <ProcessingCard document={document} />;
    case 'failed':
      return <FailedCard document={document} onRetry={onRetry} />;
    case 'ready':
      return <ReadyCard document={document} />;
  }
}
