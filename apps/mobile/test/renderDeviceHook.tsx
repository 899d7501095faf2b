import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesProvider } from '../src/native';
import { createFakeServices } from './fakeServices';

/** Renders a hook that needs only the device services, and waits for its first effects. */
export async function renderDeviceHook<Result>(
  useHook: () => Result,
  services = createFakeServices()
) {
  const view = renderHook(useHook, {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await act(async () => {});
  return { ...view, services };
}

export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => [...calls].forEach(([, listener]) => listener(appState)));
}
