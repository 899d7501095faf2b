import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ToolName } from './colors';
import { useTheme } from './theme';

const BAR_WIDTH = 9.2;
const BAR_PITCH = 12.4;

/** One column per tool. A column with `innerY` is split in two around the centre of the ring. */
const COLUMNS: { tool: ToolName; outerY: number; innerY?: number }[] = [
  { tool: 'transcribe', outerY: 20 },
  { tool: 'chat', outerY: 35 },
  { tool: 'image', outerY: 43, innerY: 16 },
  { tool: 'video', outerY: 47, innerY: 22 },
  { tool: 'recorder', outerY: 47, innerY: 22 },
  { tool: 'music', outerY: 43, innerY: 16 },
  { tool: 'pdf', outerY: 35 },
  { tool: 'characters', outerY: 20 },
];

const BARS = COLUMNS.flatMap(({ tool, outerY, innerY }, index) => {
  const x = -48 + index * BAR_PITCH;
  return innerY === undefined
    ? [{ tool, x, y: -outerY, height: 2 * outerY }]
    : [-outerY, innerY].map(y => ({ tool, x, y, height: outerY - innerY }));
});

export function Logo({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {BARS.map(({ tool, ...bar }) => (
          <Rect
            key={`${tool}${bar.y}`}
            {...bar}
            width={BAR_WIDTH}
            rx={BAR_WIDTH / 2}
            fill={colors[tool]}
          />
        ))}
      </Svg>
    </View>
  );
}
