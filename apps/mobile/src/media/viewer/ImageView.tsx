import type { MediaItem } from '../../api';
import { ZoomableView } from '../../design';
import { CachedImage, LoadFailureNotice, MediaThumbnail, useMediaUrlRefresh } from '../../device';
import { MediaDetails } from './MediaDetails';
import { NextSteps } from './NextSteps';

export function ImageView({ item }: { item: MediaItem }) {
  const urlRefresh = useMediaUrlRefresh(item.id);
  return (
    <>
      <ZoomableView aspectRatio={(item.width ?? 1) / (item.height ?? 1)}>
        {/* The cached thumbnail shows while the full image loads, and offline. */}
        <MediaThumbnail item={item} />
        {!urlRefresh.hasFailed && (
          <CachedImage
            testID="viewer-image"
            url={item.remoteUrl}
            cacheKey={item.id}
            accessibilityLabel={item.prompt}
            urlRefresh={urlRefresh}
          />
        )}
      </ZoomableView>
      <MediaDetails description={item.prompt} facts={[item.aspectRatio]} createdAt={item.createdAt}>
        <LoadFailureNotice urlRefresh={urlRefresh} />
        <NextSteps item={item} />
      </MediaDetails>
    </>
  );
}
