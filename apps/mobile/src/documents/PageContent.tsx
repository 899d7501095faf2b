import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, useGetDocumentPageQuery } from '../api';
import { ErrorState, Skeleton, spacing, useTheme, ZoomableView } from '../design';
import { CachedImage, useUrlRefresh } from '../device';
import { useErrorMessage } from '../i18n';
import { selectIsOffline, useAppSelector } from '../state';
import { PageText } from './PageText';

/** The shape of A4 paper, used until the image has loaded. */
const DEFAULT_ASPECT_RATIO = Math.SQRT1_2;

export type PageView = 'page' | 'text';

interface PageContentProps {
  documentId: string;
  page: number;
  view: PageView;
}

/** Give it the page number as `key`, so that each page starts without zoom. */
export function PageContent({ documentId, page, view }: PageContentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isOffline = useAppSelector(selectIsOffline);
  const { data, error, isFetching, refetch } = useGetDocumentPageQuery({ id: documentId, page });
  const cacheKey = `${documentId}/pages/${page}`;
  const urlRefresh = useUrlRefresh(cacheKey, () => refetch().unwrap());
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  const canRecover = hasErrorCode(error, 'offline') && !isOffline;
  useEffect(() => {
    if (canRecover) void refetch();
  }, [canRecover, refetch]);

  if (!data && !isFetching)
    return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (data && view === 'text') return <PageText text={data.text} />;
  if (!isFetching && (data?.imageUrl === null || urlRefresh.hasFailed))
    return <ErrorState message={t('media.loadFailed')} onRetry={urlRefresh.retry} />;
  return (
    <View aria-busy={aspectRatio === null} style={styles.frame}>
      <ZoomableView aspectRatio={aspectRatio ?? DEFAULT_ASPECT_RATIO}>
        {aspectRatio === null && <Skeleton height="100%" radius={0} />}
        {data?.imageUrl && (
          <CachedImage
            testID="page-image"
            url={data.imageUrl}
            cacheKey={cacheKey}
            accessibilityLabel={t('chat.page', { page })}
            urlRefresh={urlRefresh}
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.border }]} />
      </ZoomableView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingVertical: spacing.md },
  edge: { borderWidth: StyleSheet.hairlineWidth },
});
