import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { palettes, type Colors, type ColorScheme } from './colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  isRtl: boolean;
}

const ThemeContext = createContext<Theme>({
  colorScheme: 'dark',
  colors: palettes.dark,
  isRtl: false,
});

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  isRtl?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, isRtl = false, children }: ThemeProviderProps) {
  const theme = useMemo(
    () => ({ colorScheme, colors: palettes[colorScheme], isRtl }),
    [colorScheme, isRtl]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
