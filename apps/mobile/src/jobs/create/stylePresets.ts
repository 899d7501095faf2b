import type { ImageStyle } from '../../api';
import type { ArtworkPaletteName } from '../../design';

export const STYLE_PRESETS = [
  { style: 'photo', palette: 'day' },
  { style: 'poster', palette: 'desert' },
  { style: 'neon', palette: 'neon' },
  { style: 'night', palette: 'night' },
  { style: 'watercolor', palette: 'pastel' },
  { style: 'anime', palette: 'dusk' },
] as const satisfies { style: ImageStyle; palette: ArtworkPaletteName }[];
