// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { createAudioFocus } from '../audioFocus';
import type { Services } from '../services';
import { createAndroidScreenRecorder } from './androidScreenRecorder';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { createBilling } from './billing';
import { filePicker } from './filePicker';
import { files } from './files';
import { gallery } from './gallery';
import { createIdentity, type IdentitySettings } from './identity';
import { createIosScreenRecorder } from './iosScreenRecorder';
import { keyValueStorage } from './keyValueStorage';
import { registerMicrophoneService } from './microphoneService';
import { permissions } from './permissions';
import { PhoneVideoPlayer } from './PhoneVideoPlayer';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { share } from './share';
import {
  clipboard,
  createNetwork,
  haptics,
  links,
  localization,
  screenReader,
  splash,
} from './system';

/** Call once, before the root component is registered. */
export function createPhoneServices(
  apiUrl: string,
  identitySettings: IdentitySettings = {}
): Services {
  registerMicrophoneService();
  return {
    audioFocus: createAudioFocus(),
    audioPlayer,
    audioRecorder,
    billing: createBilling(),
    clipboard,
    config: { apiUrl, version },
    fetch,
    filePicker,
    files,
    gallery,
    haptics,
    identity: createIdentity(identitySettings),
    keyValueStorage,
    links,
    localization,
    network: createNetwork(),
    permissions,
    photoPicker,
    screenReader,
    screenRecorder:
      Platform.OS === 'ios' ? createIosScreenRecorder() : createAndroidScreenRecorder(),
    secureStorage,
    share,
    splash,
    VideoPlayer: PhoneVideoPlayer,
  };
}
