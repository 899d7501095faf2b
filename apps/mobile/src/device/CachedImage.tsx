import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { durationsMs } from '../design';
import type { UrlRefresh } from './useUrlRefresh';

interface CachedImageProps extends Pick<
  ImageProps,
  'contentFit' | 'accessibilityLabel' | 'testID' | 'allowDownscaling' | 'cachePolicy' | 'onLoad'
> {
  url: string;
  /** Identifies the file in the disk cache, because a signed URL changes. */
  cacheKey: string;
  thumbhash?: string | null;
  urlRefresh: UrlRefresh;
}

/** An image behind a signed URL. It fills its parent. */
export function CachedImage({
  url,
  cacheKey,
  thumbhash,
  urlRefresh,
  contentFit = 'cover',
  accessibilityLabel = '',
  ...props
}: CachedImageProps) {
  return (
    <Image
      key={urlRefresh.refreshCount}
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      placeholder={thumbhash ? { thumbhash } : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      accessibilityLabel={accessibilityLabel}
      transition={durationsMs.fast}
      style={StyleSheet.absoluteFill}
      onError={urlRefresh.handleLoadError}
      {...props}
    />
  );
}
