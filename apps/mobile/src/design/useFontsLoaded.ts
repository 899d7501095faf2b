import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useFonts } from 'expo-font';

import { fonts } from './tokens';

const FONT_SOURCES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.italic]: Inter_400Regular_Italic,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.boldItalic]: Inter_700Bold_Italic,
  [fonts.extrabold]: Inter_800ExtraBold,
  [fonts.mono]: JetBrainsMono_400Regular,
};

/** Loads the bundled fonts. A failure also returns true, so the app starts with the system font. */
export function useFontsLoaded(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
