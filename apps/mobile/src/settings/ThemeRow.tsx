import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '../design';
import {
  preferencesChanged,
  savePreferences,
  selectThemePreference,
  type ThemePreference,
  useAppDispatch,
  useAppSelector,
} from '../state';

const THEME_OPTIONS = [
  { theme: 'system', icon: Smartphone },
  { theme: 'light', icon: Sun },
  { theme: 'dark', icon: Moon },
] as const;

export function ThemeRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(selectThemePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changeTheme(theme: ThemePreference): void {
    dispatch(preferencesChanged({ theme }));
    void dispatch(savePreferences());
  }

  return (
    <>
      <ListRow
        testID="settings-theme"
        icon={SunMoon}
        title={t('settings.theme')}
        value={t(`settings.themes.${selectedTheme}`)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('settings.theme')}
        actions={THEME_OPTIONS.map(({ theme, icon }) => ({
          testID: `theme-${theme}`,
          label: t(`settings.themes.${theme}`),
          icon,
          isSelected: theme === selectedTheme,
          onPress: () => changeTheme(theme),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
