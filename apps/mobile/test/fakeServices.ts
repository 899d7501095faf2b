import { createElement } from 'react';
import { View } from 'react-native';

import { createFakeBilling } from '../dev/fakeBilling';
import {
  createAudioFocus,
  createEmitter,
  type AudioRecording,
  type CaptureEvent,
  type DeviceFile,
  type FileDescription,
  type Services,
  type Sound,
  type StringStorage,
  type VideoPlayerProps,
} from '../src/native';

export function buildDeviceFile(overrides: Partial<DeviceFile> = {}): DeviceFile {
  const name = overrides.name ?? 'notes.pdf';
  return {
    uri: `file:///cache/${name}`,
    name,
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

/** Wraps each method of `service` in a Jest mock that keeps its implementation. */
function mockMethods<Service extends object>(service: Service): jest.Mocked<Service> {
  const members = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function' ? jest.fn(member) : member,
  ]);
  return Object.fromEntries(members);
}

function createMemoryStorage() {
  const items = new Map<string, string>();
  return mockMethods<StringStorage>({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    clear: async () => items.clear(),
  });
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

function createFakeFiles() {
  const writeFile = async (_source: unknown, description: FileDescription) =>
    ({ status: 'written', file: buildDeviceFile(description) }) as const;
  return mockMethods<Services['files']>({
    storeFile: async ({ name, mimeType, sizeBytes }, path) => ({
      status: 'written',
      file: { name, mimeType, sizeBytes, path },
    }),
    resolveFile: ({ path, ...metadata }) => ({ ...metadata, uri: `file:///files/${path}` }),
    deleteFile: async () => {},
    downloadFile: writeFile,
    writeFile,
    exportFile: async () => 'completed',
    appendToFormData: async (formData, fieldName, file) => formData.append(fieldName, file.uri),
    clear: async () => {},
  });
}

function createFakeScreenRecorder() {
  const events = createEmitter<CaptureEvent>();
  const file = buildDeviceFile({ name: 'clip.mp4', mimeType: 'video/mp4' });
  const service = mockMethods<Services['screenRecorder']>({
    hasSystemCountdown: false,
    requestConsent: async () => true,
    releaseConsent: () => {},
    start: () => events.emit('started'),
    stop: async () => events.emit('ended'),
    isCapturing: async () => false,
    subscribe: events.subscribe,
    getClip: async () => ({ file, thumbnail: null, durationSec: 10, hasAudio: true }),
    discardClip: async () => {},
  });
  return { ...service, emit: events.emit };
}

function createFakeSound() {
  const succeed = async () => {};
  return mockMethods<Sound>({
    pause: succeed,
    resume: succeed,
    seek: succeed,
    setRate: succeed,
    stop: succeed,
  });
}

function createFakeAudioRecording() {
  const file = buildDeviceFile({ name: 'recording.m4a', mimeType: 'audio/mp4' });
  return mockMethods<AudioRecording>({
    pause: async () => {},
    resume: async () => {},
    stop: async () => ({ file, durationSec: 10 }),
    discard: async () => {},
  });
}

function FakeVideoPlayer(props: VideoPlayerProps) {
  return createElement(View, props);
}

function createDefaultServices() {
  const photos = [buildDeviceFile({ name: 'photo.jpg', mimeType: 'image/jpeg' })];
  return {
    audioFocus: createAudioFocus(),
    audioPlayer: mockMethods<Services['audioPlayer']>({
      play: async () => createFakeSound(),
      measureDuration: async () => 90,
    }),
    audioRecorder: mockMethods<Services['audioRecorder']>({
      start: async () => createFakeAudioRecording(),
      recoverRecordings: async () => [],
    }),
    billing: mockMethods(createFakeBilling(() => 'success', 0)),
    clipboard: mockMethods<Services['clipboard']>({ copyText: () => {} }),
    config: { apiUrl: 'https://api.octavo.test', version: '1.0.0' },
    fetch: jest.fn() as jest.MockedFunction<Services['fetch']>,
    filePicker: mockMethods<Services['filePicker']>({
      pickFile: async () => ({ status: 'picked', file: buildDeviceFile() }),
    }),
    files: createFakeFiles(),
    gallery: mockMethods<Services['gallery']>({ saveFile: async () => 'saved' }),
    haptics: mockMethods<Services['haptics']>({ trigger: () => {} }),
    identity: mockMethods<Services['identity']>({
      providers: ['apple', 'google'],
      signInWithApple: async () => ({
        status: 'signedIn',
        credential: { identityToken: 'apple-token', nonce: 'nonce', authorizationCode: 'code' },
      }),
      signInWithGoogle: async () => ({
        status: 'signedIn',
        credential: { identityToken: 'google-token' },
      }),
    }),
    keyValueStorage: createMemoryStorage(),
    links: mockMethods<Services['links']>({ openUrl: async () => true }),
    localization: mockMethods<Services['localization']>({
      getDeviceLanguageTags: () => ['en-US'],
      getLayoutDirection: () => 'ltr',
      setLayoutDirection: () => {},
      restart: async () => {},
    }),
    network: createFakeNetwork(),
    permissions: mockMethods<Services['permissions']>({
      check: async () => 'undetermined',
      request: async () => 'granted',
      openSettings: async () => {},
    }),
    photoPicker: mockMethods<Services['photoPicker']>({
      pickPhotos: async () => ({ status: 'picked', photos }),
      takePhoto: async () => ({ status: 'picked', photos }),
    }),
    screenReader: mockMethods<Services['screenReader']>({ subscribe: () => () => {} }),
    screenRecorder: createFakeScreenRecorder(),
    secureStorage: createMemoryStorage(),
    share: mockMethods<Services['share']>({
      shareText: async () => 'completed',
      shareFile: async () => 'completed',
    }),
    splash: mockMethods<Services['splash']>({ hide: async () => {} }),
    VideoPlayer: FakeVideoPlayer,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** Services whose methods are Jest mocks that succeed by default. */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  return Object.assign(createDefaultServices(), overrides);
}
