import { createContext, useContext, type ComponentType } from 'react';

import type { AudioFocus } from './audioFocus';
import type { AudioPlayerService } from './audioPlayer';
import type { AudioRecorderService } from './audioRecorder';
import type { BillingService } from './billing';
import type { ClipboardService } from './clipboard';
import type { AppConfig } from './config';
import type { StreamingFetch } from './fetch';
import type { FilePickerService } from './filePicker';
import type { FileService } from './files';
import type { GalleryService } from './gallery';
import type { HapticsService } from './haptics';
import type { IdentityService } from './identity';
import type { LinkService } from './links';
import type { LocalizationService } from './localization';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { PhotoPickerService } from './photoPicker';
import type { ScreenReaderService } from './screenReader';
import type { ScreenRecorderService } from './screenRecorder';
import type { ShareService } from './share';
import type { SplashService } from './splash';
import type { StringStorage } from './storage';
import type { VideoPlayerProps } from './videoPlayer';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  audioFocus: AudioFocus;
  audioPlayer: AudioPlayerService;
  audioRecorder: AudioRecorderService;
  billing: BillingService;
  clipboard: ClipboardService;
  config: AppConfig;
  fetch: StreamingFetch;
  filePicker: FilePickerService;
  files: FileService;
  gallery: GalleryService;
  haptics: HapticsService;
  identity: IdentityService;
  keyValueStorage: StringStorage;
  links: LinkService;
  localization: LocalizationService;
  network: NetworkService;
  permissions: PermissionService;
  photoPicker: PhotoPickerService;
  screenReader: ScreenReaderService;
  screenRecorder: ScreenRecorderService;
  secureStorage: StringStorage;
  share: ShareService;
  splash: SplashService;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside a ServicesProvider');
  return services;
}
