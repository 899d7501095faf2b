import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { createCoalescingQueue } from '../coalescingQueue';
import { selectIsOffline } from '../connectivitySlice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectCachedPhotoIds, updatePhotoCache } from './photoCache';

/** Keeps the photos of the cached messages on the device, so that they show offline. */
export function usePhotoCache(): void {
  const dispatch = useAppDispatch();
  const photoIds = useAppSelector(selectCachedPhotoIds, shallowEqual);
  const isOffline = useAppSelector(selectIsOffline);
  const [queue] = useState(createCoalescingQueue);

  useEffect(() => {
    void queue.run(() => dispatch(updatePhotoCache()));
  }, [dispatch, isOffline, photoIds, queue]);
}
