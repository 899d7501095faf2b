export type { LibraryFilter } from './library/libraryEntries';
export { LibraryFilters } from './library/LibraryFilters';
export { LibraryGrid } from './library/LibraryGrid';
export { RecentMedia, useHasRecentMedia } from './library/RecentMedia';
export { MediaActionBar } from './viewer/MediaActionBar';
export { MediaContent } from './viewer/MediaContent';
export { MediaMenu } from './viewer/MediaMenu';
export { useViewerItem } from './viewer/useViewerItem';
