import { useEffect, useRef, useState } from 'react';
import Video, { type VideoRef } from 'react-native-video';

import { useServices } from '../services';
import type { VideoPlayerProps } from '../videoPlayer';

export function PhoneVideoPlayer(props: VideoPlayerProps) {
  const { audioFocus } = useServices();
  const videoRef = useRef<VideoRef>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(
    () => (isPlaying ? audioFocus.acquire(() => videoRef.current?.pause()) : undefined),
    [audioFocus, isPlaying]
  );

  return (
    <Video
      ref={videoRef}
      source={{ uri: props.uri }}
      accessibilityLabel={props.accessibilityLabel}
      paused={!props.shouldAutoplay}
      repeat={props.shouldLoop}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={props.style}
      testID={props.testID}
      onError={() => props.onError?.()}
      onPlaybackStateChanged={state => setIsPlaying(state.isPlaying)}
    />
  );
}
