import { applyOpacity, palettes, TOOL_NAMES, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'danger',
  'warning',
];

function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** Composites `color`, which may have an alpha channel, over an opaque `backdrop`. */
function compositeColor(color: string, backdrop: string): number[] {
  const alpha = parseInt(color.slice(7) || 'ff', 16) / 255;
  const backdropChannels = parseChannels(backdrop);
  return parseChannels(color).map(
    (channel, index) => channel * alpha + (backdropChannels[index] ?? 0) * (1 - alpha)
  );
}

function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio. */
function getContrast(foreground: string, fill: string, backdrop = fill): number {
  const luminances = [parseChannels(foreground), compositeColor(fill, backdrop)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the WCAG reference contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('%s theme', (_scheme, colors) => {
  const readablePairs: [ColorName, ColorName][] = [
    ...[...TEXT_COLORS, ...TOOL_NAMES].flatMap<[ColorName, ColorName]>(name => [
      [name, 'background'],
      [name, 'surface'],
    ]),
    ...TEXT_COLORS.map<[ColorName, ColorName]>(name => [name, 'surfaceRaised']),
    ...TOOL_NAMES.map<[ColorName, ColorName]>(name => ['onAccent', name]),
    ['onAccent', 'accent'],
    ['onMedia', 'dangerFill'],
  ];

  test.each(readablePairs)('%s is readable on %s', (foreground, fill) => {
    expect(getContrast(colors[foreground], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each<ColorName>(['accent', 'warning', 'pdf', 'transcribe'])(
    '%s is readable on its own tint',
    name => {
      const contrast = getContrast(colors[name], applyOpacity(colors[name]), colors.background);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  );

  test('an overlay badge is readable on a white picture', () => {
    expect(getContrast(colors.onMedia, colors.mediaScrim, '#FFFFFF')).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST
    );
  });
});
