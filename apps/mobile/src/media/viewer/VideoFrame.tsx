import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../design';
import { useServices, type VideoPlayerProps } from '../../native';

interface VideoFrameProps extends VideoPlayerProps {
  hasFailed: boolean;
  /** Shown in place of a player that failed. */
  fallback: ReactNode;
}

export function VideoFrame({ hasFailed, fallback, uri, ...playerProps }: VideoFrameProps) {
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  // A screen stays mounted under the next one, where its video must not keep playing.
  const isFocused = useIsFocused();
  // Share and Save renew the signed URL, which must not restart the video.
  const [initialUri] = useState(uri);
  if (hasFailed) return <View style={styles.frame}>{fallback}</View>;
  return (
    <View style={[styles.frame, { backgroundColor: colors.mediaBackground }]}>
      {isFocused && (
        <VideoPlayer
          testID="viewer-video"
          uri={initialUri}
          shouldAutoplay
          style={StyleSheet.absoluteFill}
          {...playerProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
