import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

import type { FilePickerService } from '../filePicker';
import { classifyDialogError } from './errors';
import { describeFile, sanitizeFileName } from './fileSystem';

export const filePicker: FilePickerService = {
  async pickFile(type, maxSizeBytes) {
    try {
      const [picked] = await pick({ type: types[type] });
      if (picked.size !== null && picked.size > maxSizeBytes) return { status: 'tooLarge' };

      // Access to the picked URI (content:// on Android) is temporary.
      const name = picked.name ?? type;
      const [copy] = await keepLocalCopy({
        files: [{ uri: picked.uri, fileName: sanitizeFileName(name) }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') return { status: 'failed' };

      const mimeType = picked.type ?? 'application/octet-stream';
      const file = await describeFile(copy.localUri, { name, mimeType });
      // Some providers report no size until the file is read.
      return file.sizeBytes > maxSizeBytes ? { status: 'tooLarge' } : { status: 'picked', file };
    } catch (error) {
      return classifyDialogError(error, errorCodes.OPERATION_CANCELED);
    }
  },
};
