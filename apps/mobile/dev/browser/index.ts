import { version } from '../../package.json';
import { createAudioFocus, type Services } from '../../src/native';
import { createFakeBilling } from '../fakeBilling';
import { createFakeIdentity } from '../fakeIdentity';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { getControls, updateControls } from './controls';
import { getDeviceLog } from './deviceLog';
import { createBrowserFiles } from './files';
import { notificationStops } from './mediaRecording';
import { filePicker, photoPicker } from './pickers';
import { createBrowserScreenRecorder } from './screenRecorder';
import { createBrowserStorage } from './storage';
import * as system from './system';

export async function createBrowserServices(apiUrl: string): Promise<Services> {
  document.documentElement.dir = system.layoutDirection;
  window.octavoDev = { updateControls, getDeviceLog, stopFromNotification: notificationStops.emit };

  return {
    audioFocus: createAudioFocus(),
    audioPlayer,
    audioRecorder,
    billing: createFakeBilling(() => getControls().billingOutcome),
    clipboard: system.clipboard,
    config: { apiUrl, version },
    fetch: (url, request) => fetch(url, request),
    filePicker,
    files: await createBrowserFiles(),
    gallery: system.gallery,
    haptics: { trigger: () => {} },
    identity: createFakeIdentity(apiUrl),
    keyValueStorage: createBrowserStorage('octavo.storage.'),
    links: system.links,
    localization: system.localization,
    network: system.network,
    permissions: system.permissions,
    photoPicker,
    // A web page cannot detect a screen reader.
    screenReader: { subscribe: () => () => {} },
    screenRecorder: createBrowserScreenRecorder(),
    secureStorage: createBrowserStorage('octavo.keychain.'),
    share: system.share,
    splash: { hide: async () => {} },
    VideoPlayer: BrowserVideoPlayer,
  };
}
