import Share, { type ShareOptions } from 'react-native-share';

import type { DialogOutcome } from '../results';
import type { ShareService } from '../share';

async function openShareSheet(options: ShareOptions): Promise<DialogOutcome> {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success ? 'completed' : 'canceled';
  } catch {
    return 'failed';
  }
}

export const share: ShareService = {
  shareText: text => openShareSheet({ message: text }),
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
};
