import { act } from '@testing-library/react-native';

import { changeAppState, renderDeviceHook } from '../../test/renderDeviceHook';
import { usePermission } from './usePermission';

async function renderWithAnswer(answer: 'blocked' | 'denied' | 'limited') {
  const view = await renderDeviceHook(() => usePermission('microphone'));
  view.services.permissions.request.mockResolvedValue(answer);
  await act(() => view.result.current.request());
  return view;
}

it('does not prompt on mount', async () => {
  const { services } = await renderDeviceHook(() => usePermission('microphone'));

  expect(services.permissions.request).not.toHaveBeenCalled();
});

it('does not treat limited access as a refusal', async () => {
  const { result } = await renderWithAnswer('limited');

  expect(result.current).toMatchObject({ status: 'limited', isRefused: false });
});

it('notices access that was granted in the system settings', async () => {
  const { result, services } = await renderWithAnswer('blocked');
  services.permissions.check.mockResolvedValue('granted');

  await changeAppState('active');

  expect(result.current.isRefused).toBe(false);
});

it('keeps a refusal that Android reports as undetermined after its dialog closes', async () => {
  const { result } = await renderWithAnswer('denied');

  await changeAppState('active');

  expect(result.current.isRefused).toBe(true);
});
