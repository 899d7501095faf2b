import type { Services } from '../../src/native';
import { STORAGE_KEYS } from '../../src/state';
import { storeToken } from '../testLogins';

const parameters = new URLSearchParams(location.search);

export const apiUrl = parameters.get('apiUrl') ?? `http://${location.hostname}:8000`;
export const standInUrl = parameters.get('standInUrl') ?? `http://${location.hostname}:8001`;
/** The system's text size: 2 is 200%. */
export const textScale = Number(parameters.get('textScale')) || 1;

/** Returns the preview's URL with only the server addresses, `textScale` and `launchParameters`. */
export function buildPreviewUrl(launchParameters: Record<string, string> = {}): string {
  const query = { apiUrl, standInUrl, textScale: String(textScale), ...launchParameters };
  return `${location.pathname}?${new URLSearchParams(query)}`;
}

/** Stores `token`, `language` and `theme` from the URL, as if an earlier launch had saved them. */
export async function applyLaunchParameters(services: Services): Promise<void> {
  const { token, language, theme } = Object.fromEntries(parameters);
  if (token) await storeToken(services, token);

  const storedPreferences = await services.keyValueStorage.getItem(STORAGE_KEYS.preferences);
  const preferences = {
    ...JSON.parse(storedPreferences ?? '{}'),
    ...(language && { language }),
    ...(theme && { theme }),
  };
  await services.keyValueStorage.setItem(STORAGE_KEYS.preferences, JSON.stringify(preferences));

  // A reload must not undo a later sign-out or a change in Settings.
  history.replaceState(null, '', buildPreviewUrl());
}
