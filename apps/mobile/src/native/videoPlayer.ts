import type { StyleProp, ViewStyle } from 'react-native';

/** Props of a video view with the platform's own playback controls. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  shouldAutoplay?: boolean;
  shouldLoop?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  onError?: () => void;
}
