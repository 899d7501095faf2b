import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../design';
import { useAwaitedJob, useLatest } from '../device';
import { AddDocumentBar, DocumentList, useAddDocument } from '../documents';
import type { RootScreenProps } from '../navigation/types';

export function DocumentsScreen({ navigation, route }: RootScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const [awaitedJobId, setAwaitedJobId] = useState<string | null>(null);
  const addAction = useAddDocument(setAwaitedJobId);
  const addActionRef = useLatest(addAction);
  useAwaitedJob(awaitedJobId, documentId => navigation.navigate('Chat', { documentId }));

  const shouldPick = route.params?.shouldPick;
  useEffect(() => {
    if (!shouldPick) return;
    navigation.setParams({ shouldPick: false });
    addActionRef.current.start();
  }, [addActionRef, navigation, shouldPick]);

  return (
    <Screen testID="documents-screen">
      <Header title={t('documents.title')} onBack={navigation.goBack} />
      <DocumentList onRetry={setAwaitedJobId} />
      <AddDocumentBar action={addAction} />
    </Screen>
  );
}
