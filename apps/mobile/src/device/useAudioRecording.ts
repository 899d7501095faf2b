import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../native';
import { createRecordingController, type RecordingOptions } from './recordingController';
import { useLatest } from './useLatest';
import { usePermission } from './usePermission';

export type AudioRecordingControls = ReturnType<typeof useAudioRecording>;

/** Records from the microphone, asking for it on `start`. Unmounting finishes the recording. */
export function useAudioRecording(options: RecordingOptions) {
  const services = useServices();
  const microphone = usePermission('microphone');
  const optionsRef = useLatest(options);
  const [controller] = useState(() =>
    createRecordingController(services, () => optionsRef.current)
  );
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  useEffect(() => () => void controller.actions.stop(), [controller]);

  async function start() {
    const isGranted = await microphone.request();
    setIsPermissionRefused(!isGranted);
    if (isGranted) await controller.start();
  }

  return {
    ...state,
    ...controller.actions,
    start,
    /** True from a refused `start` until the user grants access in the system settings. */
    isPermissionRefused: isPermissionRefused && microphone.isRefused,
  };
}
