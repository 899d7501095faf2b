import { activateLanguage, isRightToLeft, type LanguageTag, resolveLanguage } from '../i18n';
import { savePreferences, saveSnapshot } from './persistence';
import { preferencesChanged, selectLanguage } from './preferencesSlice';
import { syncNow } from './sync';
import type { AppThunk } from './thunk';

/** Activates the chosen language, or else the device's, and restarts if the direction differs. */
export function applyLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { localization } }) => {
    const tag = selectLanguage(getState()) ?? resolveLanguage(localization.getDeviceLanguageTags());
    await activateLanguage(tag);
    const direction = isRightToLeft(tag) ? 'rtl' : 'ltr';
    if (localization.getLayoutDirection() === direction) return;
    await dispatch(saveSnapshot());
    localization.setLayoutDirection(direction);
    await localization.restart();
  };
}

export function changeLanguage(language: LanguageTag): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(preferencesChanged({ language }));
    await dispatch(savePreferences());
    await dispatch(applyLanguage());
    // Built-in characters are translated on the server.
    void dispatch(syncNow());
  };
}
