import { countCodePoints, useFormatters } from '../i18n';
import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  maxCodePoints: number;
}

export function CharacterCounter({ text, maxCodePoints }: CharacterCounterProps) {
  const { formatNumber } = useFormatters();
  const length = countCodePoints(text);
  const counter = [length, maxCodePoints].map(formatNumber).join(' / ');
  return (
    <Text variant="caption" color={length > maxCodePoints ? 'danger' : 'textMuted'} isTabular>
      {counter}
    </Text>
  );
}
