export type ColorScheme = 'dark' | 'light';

export const TOOL_NAMES = [
  'chat',
  'image',
  'video',
  'music',
  'pdf',
  'transcribe',
  'characters',
  'recorder',
] as const;

export type ToolName = (typeof TOOL_NAMES)[number];

/** Colors drawn over pictures and gradients, which do not change with the theme. */
const fixedColors = {
  onMedia: '#FFFFFF',
  mediaBackground: '#000000',
  mediaScrim: '#000000B3',
  dangerFill: '#DC2626',
};

const darkColors = {
  ...fixedColors,
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1E2830',
  border: '#26313A',
  track: '#33414C',
  scrim: '#000000A6',
  text: '#F7FAFC',
  textSecondary: '#B8C4CC',
  textMuted: '#8D9AA5',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  danger: '#F87171',
  warning: '#FBBF24',
  chat: '#7DD3FC',
  image: '#C4A7FF',
  video: '#F9A8D4',
  music: '#FDBA74',
  pdf: '#FCD34D',
  transcribe: '#5EEAD4',
  characters: '#A3E635',
  recorder: '#FB7185',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  ...fixedColors,
  background: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEFF3',
  border: '#D8E0E6',
  track: '#C5D0D9',
  scrim: '#10182073',
  text: '#101820',
  textSecondary: '#3F4D58',
  textMuted: '#5A6874',
  accent: '#03669D',
  onAccent: '#FFFFFF',
  danger: '#C62828',
  warning: '#8A4B05',
  chat: '#03669D',
  image: '#7C3AED',
  video: '#BE185D',
  music: '#C2410C',
  pdf: '#875704',
  transcribe: '#0D6C65',
  characters: '#4D7C0F',
  recorder: '#D01844',
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const avatarGradients = {
  indigo: ['#60A5FA', '#4338CA'],
  purple: ['#F0ABFC', '#9333EA'],
  pink: ['#F9A8D4', '#BE185D'],
  orange: ['#FDBA74', '#EA580C'],
  teal: ['#5EEAD4', '#0F766E'],
  rose: ['#FDA4AF', '#E11D48'],
  green: ['#BEF264', '#15803D'],
  sky: ['#7DD3FC', '#2563EB'],
  amber: ['#FCD34D', '#B45309'],
} as const;

export type GradientName = keyof typeof avatarGradients;

const TINT_OPACITY = 0.15;

/** Returns `color` (#RRGGBB) with an alpha channel; the default is the tint of an icon tile. */
export function applyOpacity(color: string, opacity: number = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
