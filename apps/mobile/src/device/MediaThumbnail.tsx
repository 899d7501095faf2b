import type { ImageContentFit } from 'expo-image';

import type { MediaItem } from '../api';
import { Artwork } from '../design';
import { CachedImage } from './CachedImage';
import { useMediaUrlRefresh } from './useMediaUrlRefresh';

interface MediaThumbnailProps {
  item: MediaItem;
  contentFit?: ImageContentFit;
}

/** Fills its parent with the item's thumbnail, or with the drawn cover of a song. */
export function MediaThumbnail({ item, contentFit }: MediaThumbnailProps) {
  const urlRefresh = useMediaUrlRefresh(item.id);
  if (item.thumbnailUrl === null) return <Artwork seed={item.id} />;
  return (
    <CachedImage
      url={item.thumbnailUrl}
      cacheKey={`${item.id}/thumbnail`}
      thumbhash={item.thumbhash}
      contentFit={contentFit}
      urlRefresh={urlRefresh}
    />
  );
}
