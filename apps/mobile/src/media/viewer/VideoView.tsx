import type { MediaItem } from '../../api';
import { LoadFailureNotice, MediaThumbnail, useMediaUrlRefresh } from '../../device';
import { useFormatters } from '../../i18n';
import { MediaDetails } from './MediaDetails';
import { NextSteps } from './NextSteps';
import { VideoFrame } from './VideoFrame';

export function VideoView({ item }: { item: MediaItem }) {
  const { formatDuration } = useFormatters();
  const urlRefresh = useMediaUrlRefresh(item.id);
  const duration = formatDuration(Math.round(item.durationSec ?? 0));
  return (
    <>
      <VideoFrame
        key={urlRefresh.refreshCount}
        uri={item.remoteUrl}
        accessibilityLabel={item.prompt}
        shouldLoop
        hasFailed={urlRefresh.hasFailed}
        fallback={<MediaThumbnail item={item} contentFit="contain" />}
        onError={urlRefresh.handleLoadError}
      />
      <MediaDetails
        description={item.prompt}
        facts={[item.aspectRatio, duration]}
        createdAt={item.createdAt}
      >
        <LoadFailureNotice urlRefresh={urlRefresh} />
        <NextSteps item={item} />
      </MediaDetails>
    </>
  );
}
