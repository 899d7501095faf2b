import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { timings } from './motion';
import { clampOffset, scaleOffset } from './zoomGeometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  /** The width of the content divided by its height. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fits its content into its parent, and zooms it by pinch or double tap. */
export function ZoomableView({ aspectRatio, children }: ZoomableViewProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const constrainZoom = (scale: number, x: number, y: number) => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, width * scale, frame.width),
      y: clampOffset(y, height * scale, frame.height),
    };
  };

  const computeZoomAt = (scale: number, focalX: number, focalY: number) => {
    'worklet';
    const current = zoom.get();
    const factor = scale / current.scale;
    return constrainZoom(
      scale,
      scaleOffset(current.x, focalX - frame.width / 2, factor),
      scaleOffset(current.y, focalY - frame.height / 2, factor)
    );
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(computeZoomAt(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(computeZoomAt(scale, x, y), timings.normal));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        <Animated.View testID="zoom-content" style={[{ width, height }, styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'none' },
});
