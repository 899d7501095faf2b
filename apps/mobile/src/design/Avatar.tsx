import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { chooseBySeed } from './chooseBySeed';
import { avatarGradients, type GradientName } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii } from './tokens';

interface AvatarProps {
  /** Gives the initial that is shown without `icon`, and the default gradient. */
  name?: string;
  icon?: IconComponent;
  gradient?: GradientName;
  /** A photo that covers the gradient once it has loaded. */
  source?: ImageSource | null;
  onSourceError?: () => void;
  size?: number;
  testID?: string;
}

export function Avatar({
  name = '',
  icon,
  gradient,
  source,
  onSourceError,
  size = 48,
  testID,
}: AvatarProps) {
  const [initial] = name.trim();
  return (
    <View testID={testID} aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <LinearGradient
        colors={avatarGradients[gradient ?? chooseBySeed(avatarGradients, name)]}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.85, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {icon ? (
        <Icon icon={icon} size={size * 0.46} color="onMedia" />
      ) : (
        <Text
          font="bold"
          color="onMedia"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial?.toUpperCase()}
        </Text>
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.cacheKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onError={onSourceError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
