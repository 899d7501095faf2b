import { fetchMediaItem, useAppDispatch } from '../state';
import { useUrlRefresh, type UrlRefresh } from './useUrlRefresh';

export function useMediaUrlRefresh(mediaId: string): UrlRefresh {
  const dispatch = useAppDispatch();
  return useUrlRefresh(mediaId, () => dispatch(fetchMediaItem(mediaId)));
}
