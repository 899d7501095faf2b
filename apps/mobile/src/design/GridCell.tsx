import { StyleSheet, View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a `FlashList` with columns. The list positions a cell with `left`,
 * and `start` mirrors the columns in right-to-left layouts.
 */
export function GridCell({ style, ...props }: ViewProps) {
  const { left, ...cellStyle } = StyleSheet.flatten(style);
  return <View style={[cellStyle, { start: left }]} {...props} />;
}
