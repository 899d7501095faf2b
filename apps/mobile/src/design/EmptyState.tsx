import { StyleSheet, View } from 'react-native';

import type { ToolName } from './colors';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useTheme } from './theme';
import { ToolIcon } from './TintedIcon';

interface EmptyStateProps extends Omit<StateMessageProps, 'illustration'> {
  /** The tiles of the illustration; the middle one is the largest. */
  tools?: readonly [ToolName, ToolName, ToolName];
}

export function EmptyState({ tools = ['image', 'chat', 'music'], ...props }: EmptyStateProps) {
  const { isRtl } = useTheme();
  const [startTool, middleTool, endTool] = tools;
  const illustration = (
    <View style={styles.tiles}>
      <View style={isRtl ? styles.clockwise : styles.counterclockwise}>
        <ToolIcon tool={startTool} size={44} />
      </View>
      <ToolIcon tool={middleTool} size={56} />
      <View style={isRtl ? styles.counterclockwise : styles.clockwise}>
        <ToolIcon tool={endTool} size={44} />
      </View>
    </View>
  );
  return <StateMessage illustration={illustration} {...props} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'flex-end' },
  counterclockwise: { transform: [{ rotate: '-12deg' }] },
  clockwise: { transform: [{ rotate: '12deg' }] },
});
