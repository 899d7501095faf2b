import type {
  ClipboardService,
  GalleryService,
  LinkService,
  LocalizationService,
  NetworkService,
  PermissionService,
  ShareService,
} from '../../src/native';
import { downloadInBrowser } from './blobs';
import { getControls, subscribeToControls } from './controls';
import { appendToDeviceLog } from './deviceLog';

const LAYOUT_DIRECTION_KEY = 'octavo.dev.layoutDirection';

/** Fixed for the life of the page, as it is for one launch on a phone. */
export const layoutDirection = localStorage.getItem(LAYOUT_DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';

export const localization: LocalizationService = {
  getDeviceLanguageTags: () => [...navigator.languages],
  getLayoutDirection: () => layoutDirection,
  setLayoutDirection: direction => localStorage.setItem(LAYOUT_DIRECTION_KEY, direction),
  restart: async () => location.reload(),
};

export const network: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine && !getControls().isOffline);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    subscription.signal.onabort = subscribeToControls(reportState);
    reportState();
    return () => subscription.abort();
  },
};

export const permissions: PermissionService = {
  check: async name => getControls()[name],
  request: async name => getControls()[name],
  openSettings: async () => appendToDeviceLog({ type: 'settings' }),
};

function writeClipboardText(text: string): void {
  // A browser refuses the write when the page has no focus; the device log still has the text.
  navigator.clipboard.writeText(text).catch(() => {});
}

export const clipboard: ClipboardService = {
  copyText(text) {
    appendToDeviceLog({ type: 'clipboard', text });
    writeClipboardText(text);
  },
};

export const links: LinkService = {
  async openUrl(url) {
    appendToDeviceLog({ type: 'link', text: url });
    if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
    return true;
  },
};

export const share: ShareService = {
  async shareText(text) {
    appendToDeviceLog({ type: 'share', text });
    writeClipboardText(text);
    return 'completed';
  },
  async shareFile(file) {
    appendToDeviceLog({ type: 'share', ...file });
    downloadInBrowser(file);
    return 'completed';
  },
};

export const gallery: GalleryService = {
  async saveFile(file) {
    const controls = getControls();
    if (controls.gallery !== 'granted') return 'denied';
    if (controls.isStorageFull) return 'storageFull';
    appendToDeviceLog({ type: 'gallery', ...file });
    downloadInBrowser(file);
    return 'saved';
  },
};
