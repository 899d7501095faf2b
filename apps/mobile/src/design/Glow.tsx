import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from './colors';
import { useTheme } from './theme';

interface GlowProps {
  color: ColorName;
  /** The centre and the radii, as fractions of the parent's size. */
  x?: number;
  y?: number;
  radiusX?: number;
  radiusY?: number;
  opacity?: number;
}

/** A radial gradient that fills its parent. */
export function Glow({
  color,
  x = 0.5,
  y = 0.25,
  radiusX = 0.7,
  radiusY = 0.3,
  opacity = 0.16,
}: GlowProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={1}
            gradientTransform={`translate(${x} ${y}) scale(${radiusX} ${radiusY})`}
          >
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
