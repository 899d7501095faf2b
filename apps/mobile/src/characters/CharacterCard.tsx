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
  useHasLargeText,
  useIsCompact,
  useTheme,
} from '../design';
import { CharacterAvatar } from '../device';

interface CharacterCardProps {
  character: Character;
  onPress: () => void;
}

export function CharacterCard({ character, onPress }: CharacterCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isRow = isCompact && !hasLargeText;
  const [, tint] = avatarGradients[character.avatarColor];
  return (
    <Touchable
      testID="character-card"
      style={[
        styles.card,
        isRow && styles.compactCard,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      onPress={onPress}
    >
      <LinearGradient
        colors={[applyOpacity(tint, 0.2), applyOpacity(tint, 0)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 0.75 }}
        style={StyleSheet.absoluteFill}
      />
      <CharacterAvatar character={character} size={isCompact ? 52 : 68} />
      <View style={[styles.texts, isRow && styles.compactTexts]}>
        <Text font="bold" numberOfLines={2} hasOwnDirection>
          {character.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={3} hasOwnDirection>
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
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { gap: spacing.xs },
  compactTexts: { flex: 1, gap: 0 },
});
