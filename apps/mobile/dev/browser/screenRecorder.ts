import {
  createEmitter,
  type CaptureEvent,
  type DeviceFile,
  type ScreenClip,
  type ScreenRecorderService,
} from '../../src/native';
import { createDeviceFile } from './blobs';
import { getControls } from './controls';
import { notificationStops, startMediaRecording, type MediaRecording } from './mediaRecording';
import { openMicrophone, type Microphone } from './microphone';
import { openScreenSource, type ScreenSource } from './screenSource';

async function createThumbnail(file: DeviceFile): Promise<DeviceFile | null> {
  const video = Object.assign(document.createElement('video'), { src: file.uri, currentTime: 0.1 });
  await new Promise(resolve => (video.onseeked = video.onerror = resolve));
  if (video.error) return null;
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return createDeviceFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'thumbnail.jpg');
}

export function createBrowserScreenRecorder(): ScreenRecorderService {
  const events = createEmitter<CaptureEvent>();
  let screen: ScreenSource | null = null;
  let microphone: Microphone | null = null;
  let recording: MediaRecording | null = null;
  let clip: ScreenClip | null = null;

  function closeSources() {
    screen?.close();
    microphone?.close();
    screen = microphone = null;
  }

  async function stop() {
    const finishedRecording = recording;
    if (!finishedRecording) return;
    recording = null;
    const file = createDeviceFile(await finishedRecording.stop(), 'recording.mp4');
    const hasAudio = microphone !== null;
    closeSources();
    const thumbnail = await createThumbnail(file);
    clip = thumbnail && {
      file,
      thumbnail,
      hasAudio,
      durationSec: finishedRecording.getDurationSec(),
    };
    events.emit('ended');
  }

  notificationStops.subscribe(() => void stop());

  return {
    hasSystemCountdown: false,
    async requestConsent({ isMicrophoneEnabled }) {
      screen = getControls().captureConsent === 'accept' ? await openScreenSource() : null;
      if (screen && isMicrophoneEnabled) microphone = await openMicrophone();
      return screen !== null;
    },
    releaseConsent: closeSources,
    start() {
      if (!screen) return events.emit('failed');
      screen.track.onended = stop;
      const tracks = [screen.track, ...(microphone?.stream.getTracks() ?? [])];
      recording = startMediaRecording(new MediaStream(tracks), 'video');
      events.emit('started');
    },
    stop,
    isCapturing: async () => recording !== null,
    subscribe: events.subscribe,
    getClip: async () => clip,
    discardClip: async () => void (clip = null),
  };
}
