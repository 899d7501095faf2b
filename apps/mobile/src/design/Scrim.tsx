import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from './motion';
import { useTheme } from './theme';

type SetSheetCount = (update: (count: number) => number) => void;

const ScrimContext = createContext<SetSheetCount>(() => {});

/** Dims the app while `isVisible` is true. */
export function useScrim(isVisible: boolean): void {
  const setSheetCount = useContext(ScrimContext);
  useEffect(() => {
    if (!isVisible) return;
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isVisible, setSheetCount]);
}

/** Draws the scrim behind sheets, because the sheet library's own one cannot fade. */
export function ScrimProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const [sheetCount, setSheetCount] = useState(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(sheetCount > 0 ? 1 : 0, timings.normal),
  }));
  return (
    <ScrimContext value={setSheetCount}>
      {children}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.inert,
          { backgroundColor: colors.scrim },
          fadeStyle,
        ]}
      />
    </ScrimContext>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
