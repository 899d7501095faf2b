import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { Character } from '../api';
import {
  applyOpacity,
  avatarGradients,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../design';
import { CharacterAvatar } from '../device';

interface CharacterCardProps {
  character: Character;
  onPress: () => void;
}

export function CharacterCard({ character, onPress }: CharacterCardProps) {
  const { colors } = useTheme();
  const [, tint] = avatarGradients[character.avatarColor];
  return (
    <Touchable
      testID="character-card"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
      onPress={onPress}
    >
      <LinearGradient
        colors={[applyOpacity(tint, 0.2), applyOpacity(tint, 0)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 0.75 }}
        style={StyleSheet.absoluteFill}
      />
      <CharacterAvatar character={character} size={68} />
      <View style={styles.texts}>
        <Text font="bold" numberOfLines={2}>
          {character.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={3}>
          {character.description || character.persona}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  texts: { gap: spacing.xs },
});
