import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageTag } from '../i18n';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Belongs to the device, so it survives sign-out. */
export interface Preferences {
  /** Null until the user has chosen one. */
  language: LanguageTag | null;
  theme: ThemePreference;
}

const initialState: Preferences = { language: null, theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemePreference: state => state.theme,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectLanguage, selectThemePreference } = preferencesSlice.selectors;
