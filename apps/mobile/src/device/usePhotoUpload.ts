import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getMaxFileBytes, isHandledError, MAX_FILE_MEGABYTES, type Photo } from '../api';
import { useErrorMessage } from '../i18n';
import { useServices, type DeviceFile } from '../native';
import { uploadFile, useAppDispatch } from '../state';
import { useLatest } from './useLatest';
import { usePermission } from './usePermission';

export type PhotoSource = 'gallery' | 'camera';

export interface PendingPhoto {
  id: string;
  /** The local file, for a preview. */
  uri: string;
  progress: number;
}

export interface PhotoUpload {
  pendingPhotos: PendingPhoto[];
  errorMessage: string | null;
  isCameraRefused: boolean;
  pickPhotos(source: PhotoSource, maxCount?: number): Promise<void>;
  cancelUpload(photoId: string): void;
}

/** Picks photos and uploads them in order. Unmounting cancels the uploads. */
export function usePhotoUpload(onUploaded: (photo: Photo) => void): PhotoUpload {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const cameraPermission = usePermission('camera');
  const onUploadedRef = useLatest(onUploaded);
  const abortControllers = useRef(new Map<string, AbortController>()).current;
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [lastSource, setLastSource] = useState<PhotoSource | null>(null);

  useEffect(
    () => () => abortControllers.forEach(controller => controller.abort()),
    [abortControllers]
  );

  function cancelUpload(photoId: string) {
    abortControllers.get(photoId)?.abort();
    abortControllers.delete(photoId);
    setPendingPhotos(photos => photos.filter(photo => photo.id !== photoId));
  }

  /** Lists `file` as pending, and returns the function that uploads it. */
  function enqueueUpload(file: DeviceFile): () => Promise<void> {
    const id = createUuid();
    const controller = new AbortController();
    abortControllers.set(id, controller);
    setPendingPhotos(photos => [...photos, { id, uri: file.uri, progress: 0 }]);
    const onProgress = (progress: number) =>
      setPendingPhotos(photos =>
        photos.map(photo => (photo.id === id ? { ...photo, progress } : photo))
      );

    return async () => {
      try {
        const request = {
          url: '/photos',
          file,
          fields: { id },
          signal: controller.signal,
          onProgress,
        };
        const photo = await dispatch(uploadFile<Photo>(request));
        onUploadedRef.current(photo);
      } catch (error) {
        if (!isHandledError(error)) setErrorMessage(getErrorMessage(error));
      } finally {
        cancelUpload(id);
      }
    };
  }

  async function pickPhotos(source: PhotoSource, maxCount = 1) {
    setErrorMessage(null);
    setLastSource(source);
    if (source === 'camera' && !(await cameraPermission.request())) return;
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(maxCount));
    if (result.status === 'canceled') return;
    if (result.status !== 'picked') return setErrorMessage(t('photos.pickFailed'));

    const files = result.photos.slice(0, maxCount);
    const acceptedFiles = files.filter(file => file.sizeBytes <= getMaxFileBytes('photo'));
    if (acceptedFiles.length < files.length)
      setErrorMessage(t('photos.tooLarge', { max: MAX_FILE_MEGABYTES.photo }));
    for (const upload of acceptedFiles.map(enqueueUpload)) await upload();
  }

  const isCameraRefused = lastSource === 'camera' && cameraPermission.isRefused;
  return { pendingPhotos, errorMessage, isCameraRefused, pickPhotos, cancelUpload };
}
