import type { DeviceFile } from './files';
import type { DialogOutcome } from './results';

export interface ShareService {
  shareText(text: string): Promise<DialogOutcome>;
  shareFile(file: DeviceFile): Promise<DialogOutcome>;
}
