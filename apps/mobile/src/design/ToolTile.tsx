import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import type { ToolName } from './colors';
import { Text } from './Text';
import { ToolIcon } from './TintedIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolTileProps extends Omit<TouchableProps, 'children'> {
  tool: ToolName;
  label: string;
  badge?: string;
}

export function ToolTile({ tool, label, badge, style, ...props }: ToolTileProps) {
  return (
    <Touchable style={[styles.tile, style]} {...props}>
      <View>
        <ToolIcon tool={tool} size={60} />
        {badge ? <Badge label={badge} isOnIcon style={styles.badge} /> : null}
      </View>
      <Text variant="caption" font="semibold" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 7 },
  badge: { position: 'absolute', top: -6, end: -12 },
  label: { alignSelf: 'stretch', fontSize: 13 },
});
