import { Notice } from '../design';
import { PermissionNotice } from './PermissionNotice';
import type { PhotoUpload } from './usePhotoUpload';

/** Explains why the last pick or upload failed, if it did. */
export function PhotoUploadNotice({ upload }: { upload: PhotoUpload }) {
  if (upload.isCameraRefused) return <PermissionNotice name="camera" />;
  if (upload.errorMessage === null) return null;
  return <Notice testID="photo-error" tone="danger" message={upload.errorMessage} />;
}
