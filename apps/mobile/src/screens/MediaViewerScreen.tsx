import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api';
import { ErrorState, Glow, Header, Screen, Skeleton } from '../design';
import { useErrorMessage } from '../i18n';
import { MediaActionBar, MediaContent, MediaMenu, useViewerItem } from '../media';
import type { RootScreenProps } from '../navigation/types';
import { ReportSheet, type ReportTarget } from '../reports';

export function MediaViewerScreen({ navigation, route }: RootScreenProps<'MediaViewer'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();
  const { item, isDeleted, error, reload } = useViewerItem(route.params.mediaId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  function renderPlaceholder() {
    if (error === null) return <Skeleton height="60%" radius={0} />;
    return (
      <ErrorState
        message={getErrorMessage(error)}
        onRetry={hasErrorCode(error, 'not_found') ? undefined : reload}
      />
    );
  }

  return (
    <Screen
      testID="media-viewer-screen"
      backdrop={
        item?.type === 'song' && (
          <Glow color="video" y={0.1} radiusX={1.2} radiusY={0.45} opacity={0.2} />
        )
      }
    >
      <Header
        title={item ? t(`media.types.${item.type}`) : t('tabs.library')}
        onBack={() => navigation.goBack()}
      >
        {item && item.type !== 'recording' && (
          <MediaMenu item={item} onReport={() => setReportTarget({ type: 'media', id: item.id })} />
        )}
      </Header>
      {item ? (
        <>
          <MediaContent key={item.id} item={item} />
          <MediaActionBar item={item} />
        </>
      ) : (
        renderPlaceholder()
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Screen>
  );
}
