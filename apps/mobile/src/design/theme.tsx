import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { palettes, type Colors, type ColorScheme } from './colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  isRtl: boolean;
  /** The system's text size. Unlike `useWindowDimensions`, it adds no listener for each `Text`. */
  fontScale: number;
}

const ThemeContext = createContext<Theme>({
  colorScheme: 'dark',
  colors: palettes.dark,
  isRtl: false,
  fontScale: 1,
});

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  isRtl?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, isRtl = false, children }: ThemeProviderProps) {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => ({ colorScheme, colors: palettes[colorScheme], isRtl, fontScale }),
    [colorScheme, isRtl, fontScale]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
