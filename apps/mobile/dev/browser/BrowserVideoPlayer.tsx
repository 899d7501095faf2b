import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useServices, type VideoPlayerProps } from '../../src/native';

export function BrowserVideoPlayer(props: VideoPlayerProps) {
  const { audioFocus } = useServices();
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(
    () => (isPlaying ? audioFocus.acquire(() => videoRef.current?.pause()) : undefined),
    [audioFocus, isPlaying]
  );

  return (
    <View style={props.style} testID={props.testID}>
      <video
        ref={videoRef}
        src={props.uri}
        aria-label={props.accessibilityLabel}
        autoPlay={props.shouldAutoplay}
        loop={props.shouldLoop}
        controls
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
        onError={() => props.onError?.()}
        onPlay={() => setIsPlaying(true)}
        onPause={() => setIsPlaying(false)}
      />
    </View>
  );
}
