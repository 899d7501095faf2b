import { View, type ViewProps } from 'react-native';

import type { BlockNode } from '../nodes';
import { detectBlockDirection } from '../textDirection';

/** Lays `block` out in the direction of its own text, whatever the interface language is. */
export function DirectionalView({ block, style, ...props }: ViewProps & { block: BlockNode }) {
  return <View style={[style, { direction: detectBlockDirection(block) }]} {...props} />;
}
