import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';

import { ActionSheet, Button } from '../../design';
import {
  MediaThumbnail,
  PendingPhotoTile,
  PhotoImage,
  PhotoTile,
  usePhotoSourceActions,
  type PhotoUpload,
} from '../../device';
import {
  selectIsOffline,
  selectMediaItemById,
  useAppSelector,
  type SourceImage,
} from '../../state';

interface SourceImageControlProps {
  label: string;
  source: SourceImage | null;
  upload: PhotoUpload;
  onRemove: () => void;
}

/** The button that attaches a source picture, or that picture once it is attached. */
export function SourceImageControl({ label, source, upload, onRemove }: SourceImageControlProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const mediaItem = useAppSelector(state =>
    selectMediaItemById(state, source?.type === 'media' ? source.mediaId : null)
  );
  const actions = usePhotoSourceActions(upload);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [pendingPhoto] = upload.pendingPhotos;

  if (pendingPhoto) return <PendingPhotoTile photo={pendingPhoto} onCancel={upload.cancelUpload} />;
  if (source) {
    return (
      <PhotoTile testID="source-image" onRemove={onRemove}>
        {source.type === 'photo' && <PhotoImage photo={source.photo} />}
        {mediaItem && <MediaThumbnail item={mediaItem} />}
      </PhotoTile>
    );
  }
  return (
    <>
      <Button
        testID="add-source"
        variant="tonal"
        size="small"
        icon={ImagePlus}
        label={label}
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={label}
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
