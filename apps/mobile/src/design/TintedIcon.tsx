import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, type ToolName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';
import { toolIcons } from './toolIcons';

interface TileShape {
  size?: number;
  isRound?: boolean;
}

interface TintedIconProps extends TileShape {
  icon: IconComponent;
  color: ColorName;
}

/** An icon on a tile that is tinted with the icon's color. */
export function TintedIcon({ icon, color, size = 48, isRound = false }: TintedIconProps) {
  const { colors } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: applyOpacity(colors[color]) },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

export function ToolIcon({ tool, ...shape }: TileShape & { tool: ToolName }) {
  return <TintedIcon icon={toolIcons[tool]} color={tool} {...shape} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
