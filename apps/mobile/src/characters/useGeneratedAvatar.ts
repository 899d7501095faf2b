import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { api, type Photo } from '../api';
import { useAwaitedJob, useLatest } from '../device';
import { useErrorMessage } from '../i18n';
import { callApi, isJobActive, submitJob, useAppDispatch, useAsyncAction } from '../state';

interface GeneratedAvatar {
  isGenerating: boolean;
  errorMessage: string | null;
  generateAvatar(prompt: string): void;
}

/** Makes an avatar photo from a new image job, or from the existing image `initialMediaId`. */
export function useGeneratedAvatar(
  onReady: (photo: Photo) => void,
  initialMediaId?: string
): GeneratedAvatar {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const submission = useAsyncAction();
  const copy = useAsyncAction();
  const [jobId, setJobId] = useState<string | null>(null);

  function copyImage(mediaId: string) {
    const argument = { id: mediaId, copyPhotoRequest: { id: createUuid() } };
    copy.run(() => dispatch(callApi(api.endpoints.createPhotoFromMedia, argument)).then(onReady));
  }

  function generateAvatar(prompt: string) {
    const id = createUuid();
    const input = { prompt, aspectRatio: '1:1', style: 'avatar' } as const;
    copy.clearError();
    setJobId(id);
    submission.run(() => dispatch(submitJob({ id, type: 'image', input })));
  }

  const copyImageRef = useLatest(copyImage);
  useEffect(() => {
    if (initialMediaId) copyImageRef.current(initialMediaId);
  }, [copyImageRef, initialMediaId]);

  const job = useAwaitedJob(jobId, copyImage);
  const error = submission.error ?? copy.error ?? job?.error;
  return {
    isGenerating: submission.isPending || copy.isPending || (job !== undefined && isJobActive(job)),
    errorMessage: error ? getErrorMessage(error) : null,
    generateAvatar,
  };
}
