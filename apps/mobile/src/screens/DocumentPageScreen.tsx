import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Header, IconButton, Screen, SegmentedControl, spacing } from '../design';
import { PageContent, PageStepper, type PageView } from '../documents';
import type { RootScreenProps } from '../navigation/types';
import { selectDocumentById, useAppSelector } from '../state';

const VIEWS = ['page', 'text'] as const;

export function DocumentPageScreen({ navigation, route }: RootScreenProps<'DocumentPage'>) {
  const { t } = useTranslation();
  const { documentId, page } = route.params;
  const document = useAppSelector(state => selectDocumentById(state, documentId));
  const [view, setView] = useState<PageView>('page');

  function handleAskPress() {
    // A citation opened this page, so the chat is the previous screen.
    if (navigation.getState().routes.at(-2)?.name === 'Chat') navigation.goBack();
    else navigation.navigate('Chat', { documentId });
  }

  if (!document) {
    return (
      <Screen testID="document-page-screen">
        <Header title={t('tools.pdf')} onBack={navigation.goBack} />
        <ErrorState message={t('errors.not_found')} />
      </Screen>
    );
  }
  return (
    <Screen testID="document-page-screen">
      <Header title={document.fileName} onBack={navigation.goBack}>
        <IconButton
          testID="page-ask"
          icon={MessageCircle}
          fill="surfaceRaised"
          label={t('chat.placeholder.document')}
          onPress={handleAskPress}
        />
      </Header>
      <View style={styles.views}>
        <SegmentedControl
          testID="page-view"
          options={VIEWS.map(value => ({ value, label: t(`documents.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <PageContent key={page} documentId={documentId} page={page} view={view} />
      <PageStepper
        page={page}
        pageCount={document.pageCount}
        onChange={nextPage => navigation.setParams({ page: nextPage })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
