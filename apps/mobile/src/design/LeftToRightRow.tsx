import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme';

/** A row that keeps its order in right-to-left layouts, for media controls and timestamps. */
export function LeftToRightRow({ style, ...props }: ViewProps) {
  const { isRtl } = useTheme();
  return (
    <View
      style={[{ flexDirection: isRtl ? 'row-reverse' : 'row', alignItems: 'center' }, style]}
      {...props}
    />
  );
}
