import { useTranslation } from 'react-i18next';

import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  maxCodePoints: number;
}

export function CharacterCounter({ text, maxCodePoints }: CharacterCounterProps) {
  const { i18n } = useTranslation();
  const length = [...text].length;
  const counter = [length, maxCodePoints]
    .map(count => count.toLocaleString(i18n.language))
    .join(' / ');
  return (
    <Text variant="caption" color={length > maxCodePoints ? 'danger' : 'textMuted'} isTabular>
      {counter}
    </Text>
  );
}
