import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { chooseBySeed, hashSeed } from './chooseBySeed';

export const artworkPalettes = {
  day: { sky: ['#5DA9E9', '#E3F4FF'], sun: '#FFF6C8', hills: ['#7FC48D', '#3F9A6B', '#1F6349'] },
  desert: { sky: ['#E8893A', '#FFE3A8'], sun: '#FFFFFF', hills: ['#CF6A38', '#9A432D', '#54231F'] },
  neon: { sky: ['#43104F', '#FF6B8B'], sun: '#FFD0A1', hills: ['#A12C78', '#5C1A5E', '#260A31'] },
  night: { sky: ['#0A1033', '#3B5BC0'], sun: '#EEF1FF', hills: ['#27408F', '#16245E', '#090F2E'] },
  lagoon: { sky: ['#0F607A', '#9BE3D6'], sun: '#FFFBE0', hills: ['#2E9C96', '#17696D', '#0B3A45'] },
  dusk: { sky: ['#2C3A8F', '#F29E82'], sun: '#FFE2A0', hills: ['#7C4A8D', '#3B2A5E', '#1A1535'] },
  pastel: { sky: ['#F7CFE0', '#FFF4E0'], sun: '#FFFFFF', hills: ['#C9C2F0', '#A5C8EC', '#8FD0C6'] },
  graphite: {
    sky: ['#D9DCE0', '#FAFAF8'],
    sun: '#FFFFFF',
    hills: ['#A9AFB6', '#6C737B', '#33383E'],
  },
} as const;

export type ArtworkPaletteName = keyof typeof artworkPalettes;

interface ArtworkProps {
  /** Determines the shapes, and the palette unless one is given. */
  seed: string;
  palette?: ArtworkPaletteName;
}

function buildHillPath(index: number, hash: number): string {
  const baseY = 62 + index * 12;
  const amplitude = (10 + ((hash >> index) % 9)) * ((hash + index) % 2 === 0 ? 1 : -1);
  const inflectionX = 38 + ((hash >> (index + 3)) % 24);
  return `M0 ${baseY}Q${inflectionX / 2} ${baseY - amplitude} ${inflectionX} ${baseY}T100 ${baseY}V100H0Z`;
}

/** A drawn landscape that fills its parent: song covers and style presets. */
export function Artwork({ seed, palette = chooseBySeed(artworkPalettes, seed) }: ArtworkProps) {
  const gradientId = useId();
  const hash = hashSeed(seed);
  const { sky, sun, hills } = artworkPalettes[palette];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={sky[0]} />
            <Stop offset={0.72} stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Circle cx={26 + (hash % 49)} cy={28 + (hash % 13)} r={10 + (hash % 6)} fill={sun} />
        {hills.map((fill, index) => (
          <Path key={fill} d={buildHillPath(index, hash)} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
