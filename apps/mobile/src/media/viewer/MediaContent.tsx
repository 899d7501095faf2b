import { ImageView } from './ImageView';
import type { ViewerItem } from './mediaFiles';
import { RecordingView } from './RecordingView';
import { SongView } from './SongView';
import { VideoView } from './VideoView';

export function MediaContent({ item }: { item: ViewerItem }) {
  switch (item.type) {
    case 'image':
      return <ImageView item={item} />;
    case 'video':
      return <VideoView item={item} />;
    case 'song':
      return <SongView song={item} />;
    case 'recording':
      return <RecordingView recording={item} />;
  }
}
