import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, Pulse, radii, Touchable, useTheme } from '../design';

const OUTER_SIZE = 224;
const MIDDLE_SIZE = 172;
const BUTTON_SIZE = 122;

interface RecordDialProps {
  children: ReactNode;
  isPulsing?: boolean;
  /** Makes the center a button. */
  action?: { label: string; onPress: () => void; testID: string };
}

export function RecordDial({ children, isPulsing = false, action }: RecordDialProps) {
  const { colors } = useTheme();
  const Rings = isPulsing ? Pulse : View;
  const centerStyle = [styles.circle, styles.center, { backgroundColor: colors.recorder }];
  return (
    <View style={[styles.circle, styles.outer]}>
      <Rings
        style={[
          StyleSheet.absoluteFill,
          styles.circle,
          { backgroundColor: applyOpacity(colors.recorder, 0.07) },
        ]}
      >
        <View
          style={[
            styles.circle,
            styles.middle,
            { backgroundColor: applyOpacity(colors.recorder, 0.14) },
          ]}
        />
      </Rings>
      {action ? (
        <Touchable
          testID={action.testID}
          aria-label={action.label}
          style={centerStyle}
          onPress={action.onPress}
        >
          {children}
        </Touchable>
      ) : (
        <View style={centerStyle}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  outer: { width: OUTER_SIZE, height: OUTER_SIZE },
  middle: { width: MIDDLE_SIZE, height: MIDDLE_SIZE },
  center: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
