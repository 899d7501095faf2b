import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import { api, type Photo } from '../api';
import { callApi, useAppDispatch } from '../state';
import { CachedImage } from './CachedImage';
import { useUrlRefresh } from './useUrlRefresh';

interface PhotoImageProps extends Pick<
  ImageProps,
  'contentFit' | 'accessibilityLabel' | 'cachePolicy'
> {
  photo: Pick<Photo, 'id' | 'remoteUrl'>;
}

/** Fills its parent with an uploaded photo. */
export function PhotoImage({ photo, ...props }: PhotoImageProps) {
  const dispatch = useAppDispatch();
  const [refreshedPhoto, setRefreshedPhoto] = useState<Photo | null>(null);
  const urlRefresh = useUrlRefresh(photo.id, () =>
    dispatch(callApi(api.endpoints.getPhoto, photo.id)).then(setRefreshedPhoto)
  );
  const { remoteUrl } = refreshedPhoto?.id === photo.id ? refreshedPhoto : photo;
  return <CachedImage url={remoteUrl} cacheKey={photo.id} urlRefresh={urlRefresh} {...props} />;
}
