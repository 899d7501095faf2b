import { useRef, useState } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from './colors';
import { useTheme } from './theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const ACCESSIBILITY_STEP = 0.05;

interface WaveformProps {
  /** Amplitudes from 0 to 1, resampled to the number of bars that fit. */
  peaks: readonly number[];
  /** The played part, from 0 to 1. */
  progress?: number;
  color: ColorName;
  height?: number;
  /** Makes the waveform a slider; receives a position from 0 to 1. */
  onSeek?: (progress: number) => void;
  /** The slider's accessibility label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const clampProgress = (progress: number) => Math.min(Math.max(progress, 0), 1);

function buildBarPaths(peaks: readonly number[], width: number, height: number): string[] {
  const barCount = Math.floor(width / BAR_PITCH);
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    const length = Math.max(0.04, ...peaks.slice(start, end)) * (height - BAR_WIDTH);
    return `M${(index + 0.5) * (width / barCount)} ${(height - length) / 2}v${length}`;
  });
}

/** Always runs left to right, like other media controls. */
export function Waveform({
  peaks,
  progress = 1,
  color,
  height = 44,
  onSeek,
  label,
  style,
  testID,
}: WaveformProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const originX = useRef(0);
  const bars = buildBarPaths(peaks, width, height);
  const playedCount = Math.round((dragProgress ?? progress) * bars.length);
  const getProgress = (event: GestureResponderEvent) =>
    clampProgress((event.nativeEvent.pageX - originX.current) / width);

  const sliderProps: ViewProps | undefined = onSeek && {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
      onSeek(clampProgress(progress + sign * ACCESSIBILITY_STEP));
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: event => {
      originX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setDragProgress(getProgress(event));
    },
    onResponderMove: event => setDragProgress(getProgress(event)),
    onResponderTerminate: () => setDragProgress(null),
    onResponderRelease: event => {
      setDragProgress(null);
      onSeek(getProgress(event));
    },
  };

  return (
    <View
      testID={testID}
      style={[{ height }, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      {...sliderProps}
    >
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        <Svg width={width} height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
          <Path d={bars.slice(0, playedCount).join('')} stroke={colors[color]} />
          <Path d={bars.slice(playedCount).join('')} stroke={colors.track} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
