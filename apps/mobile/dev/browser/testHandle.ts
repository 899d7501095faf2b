import type { Controls } from './controls';
import type { DeviceLogEntry } from './deviceLog';

/** What end-to-end tests reach through `window.octavoDev`. */
interface TestHandle {
  updateControls(update: Partial<Controls>): void;
  getDeviceLog(): DeviceLogEntry[];
  /** Acts as the Stop button of the recording notification. */
  stopFromNotification(): void;
}

declare global {
  interface Window {
    octavoDev: TestHandle;
  }
}
