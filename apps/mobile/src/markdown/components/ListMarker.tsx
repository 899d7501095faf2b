import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, typography } from '../../design';
import { getDirectionStyle, type TextDirection } from '../textDirection';

const BULLETS = ['•', '◦', '▪'];

interface ListMarkerProps {
  number: number | null;
  isChecked: boolean | null;
  listDepth: number;
  direction: TextDirection | undefined;
}

function TaskMarker({ isChecked }: { isChecked: boolean }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="checkbox"
      aria-checked={isChecked}
      aria-disabled
      aria-label={t('common.done')}
      style={[styles.task, { height: typography.body.lineHeight * fontScale }]}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={18}
        color={isChecked ? 'accent' : 'textMuted'}
      />
    </View>
  );
}

export function ListMarker({ number, isChecked, listDepth, direction }: ListMarkerProps) {
  if (isChecked !== null) return <TaskMarker isChecked={isChecked} />;
  const marker = number === null ? BULLETS[listDepth % BULLETS.length] : `${number}.`;
  return (
    <Text
      aria-hidden={number === null}
      color="textMuted"
      isCentered
      isTabular
      style={[styles.marker, getDirectionStyle(direction)]}
    >
      {marker}
    </Text>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 20 },
  task: { width: 22, justifyContent: 'center' },
});
