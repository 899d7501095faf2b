import { act } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { renderDeviceHook } from '../../test/renderDeviceHook';
import { useAudioRecording } from './useAudioRecording';

async function startRecording(services = createFakeServices()) {
  const onFinish = jest.fn();
  const view = await renderDeviceHook(
    () => useAudioRecording({ onFinish, maxDurationSec: 60 }),
    services
  );
  await act(() => view.result.current.start());
  return { ...view, onFinish, listener: services.audioRecorder.start.mock.lastCall?.[0] };
}

it('does not record when the microphone is refused', async () => {
  const services = createFakeServices();
  services.permissions.request.mockResolvedValue('denied');

  const { result } = await startRecording(services);

  expect(result.current).toMatchObject({ status: 'idle', isPermissionRefused: true });
});

it('finishes at the duration limit', async () => {
  const { listener, onFinish } = await startRecording();

  await act(async () => listener?.onProgress({ durationSec: 60, level: 0 }));

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('finishes on Stop from the notification', async () => {
  const { listener, onFinish } = await startRecording();

  await act(async () => listener?.onStopRequest());

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('finishes on unmount', async () => {
  const { unmount, onFinish } = await startRecording();

  unmount();
  await act(async () => {});

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('delivers the audio when the screen closes right after Stop', async () => {
  const services = createFakeServices();
  const { result, unmount, onFinish } = await startRecording(services);
  const recording = await services.audioRecorder.start.mock.results[0]?.value;
  let finishStop = (_recorded: object) => {};
  recording.stop.mockReturnValue(new Promise(resolve => (finishStop = resolve)));

  act(() => void result.current.stop());
  unmount();
  await act(async () => {});
  await act(async () => finishStop({ durationSec: 5 }));

  expect(onFinish).toHaveBeenCalledWith({ durationSec: 5 });
});

it('pauses for an interruption', async () => {
  const { result, listener } = await startRecording();

  act(() => listener?.onInterruption());

  expect(result.current.status).toBe('paused');
});

it('delivers nothing after discard', async () => {
  const { result, onFinish } = await startRecording();

  await act(() => result.current.discard());

  expect(onFinish).not.toHaveBeenCalled();
});
