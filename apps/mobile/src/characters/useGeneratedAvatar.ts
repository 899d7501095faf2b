import { useCallback, useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { api, isHandledError, type Photo } from '../api';
import { useAwaitedJob, useLatest } from '../device';
import { useErrorMessage } from '../i18n';
import { callApi, isJobActive, submitJob, useAppDispatch } from '../state';

interface GeneratedAvatar {
  isGenerating: boolean;
  errorMessage: string | null;
  generateAvatar(prompt: string): Promise<void>;
}

/** Makes an avatar photo from a new image job, or from the existing image `initialMediaId`. */
export function useGeneratedAvatar(
  onReady: (photo: Photo) => void,
  initialMediaId?: string
): GeneratedAvatar {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const onReadyRef = useLatest(onReady);
  const [jobId, setJobId] = useState<string | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const [requestError, setRequestError] = useState<unknown>(null);

  const awaitRequest = useCallback(async (request: Promise<void>) => {
    setIsRequesting(true);
    setRequestError(null);
    await request.catch(error => setRequestError(isHandledError(error) ? null : error));
    setIsRequesting(false);
  }, []);

  const copyImage = useCallback(
    (mediaId: string) => {
      const argument = { id: mediaId, copyPhotoRequest: { id: createUuid() } };
      const request = dispatch(callApi(api.endpoints.createPhotoFromMedia, argument));
      void awaitRequest(request.then(photo => onReadyRef.current(photo)));
    },
    [awaitRequest, dispatch, onReadyRef]
  );

  useEffect(() => {
    if (initialMediaId) copyImage(initialMediaId);
  }, [copyImage, initialMediaId]);

  const job = useAwaitedJob(jobId, copyImage);
  const error = requestError ?? job?.error;

  return {
    isGenerating: isRequesting || (job !== undefined && isJobActive(job)),
    errorMessage: error ? getErrorMessage(error) : null,
    generateAvatar(prompt) {
      const id = createUuid();
      const input = { prompt, aspectRatio: '1:1', style: 'avatar' } as const;
      setJobId(null);
      return awaitRequest(
        dispatch(submitJob({ id, type: 'image', input })).then(() => setJobId(id))
      );
    },
  };
}
