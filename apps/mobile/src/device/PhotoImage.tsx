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
  // Each response signs the URL anew. Keeping one until it fails avoids loading the photo again.
  const [shownPhoto, setShownPhoto] = useState(photo);
  if (shownPhoto.id !== photo.id) setShownPhoto(photo);
  const urlRefresh = useUrlRefresh(photo.id, () =>
    dispatch(callApi(api.endpoints.getPhoto, photo.id)).then(setShownPhoto)
  );
  return (
    <CachedImage
      url={shownPhoto.remoteUrl}
      cacheKey={photo.id}
      urlRefresh={urlRefresh}
      {...props}
    />
  );
}
