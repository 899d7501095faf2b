import type { FilePickerService, PhotoPickerService, PhotoPickResult } from '../../src/native';
import { createDeviceFile } from './blobs';
import { getControls } from './controls';

const ACCEPTED_TYPES = {
  pdf: 'application/pdf',
  audio: '.mp3,.m4a,.wav',
  photo: 'image/*,.heic',
};

/** Resolves to no files when the dialog is canceled. */
function openFileInput(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export const filePicker: FilePickerService = {
  async pickFile(type, maxSizeBytes) {
    const [file] = await openFileInput(ACCEPTED_TYPES[type], false);
    if (!file) return { status: 'canceled' };
    if (file.size > maxSizeBytes) return { status: 'tooLarge' };
    return { status: 'picked', file: createDeviceFile(file, file.name) };
  },
};

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await openFileInput(ACCEPTED_TYPES.photo, maxCount > 1);
  if (files.length === 0) return { status: 'canceled' };
  const photos = files.slice(0, maxCount).map(file => createDeviceFile(file, file.name));
  return { status: 'picked', photos };
}

export const photoPicker: PhotoPickerService = {
  pickPhotos,
  takePhoto: async () =>
    getControls().camera === 'granted' ? pickPhotos(1) : { status: 'denied' },
};
