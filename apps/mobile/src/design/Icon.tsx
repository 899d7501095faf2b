import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';

export type IconComponent = LucideIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in right-to-left layouts. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps) {
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
