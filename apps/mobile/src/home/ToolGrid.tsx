import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, ToolTile, useHasLargeText, type ToolName } from '../design';
import { selectIsPro, useAppSelector } from '../state';
import { useGridColumnCount } from './useGridColumnCount';

/** Shows one tile for each entry of `actions`, in the order of the entries. */
export function ToolGrid({ actions }: { actions: Partial<Record<ToolName, () => void>> }) {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const width = `${Math.floor(100 / useGridColumnCount())}%` as const;
  // With large text, a tile whose label exceeds its column takes a row of its own.
  const tileStyle = useHasLargeText() ? [styles.growingTile, { minWidth: width }] : { width };

  return (
    <View style={styles.grid}>
      {(Object.keys(actions) as ToolName[]).map(tool => (
        <ToolTile
          key={tool}
          testID={`tool-${tool}`}
          tool={tool}
          label={t(`tools.${tool}`)}
          badge={tool === 'video' && !isPro ? t('common.pro') : undefined}
          style={tileStyle}
          onPress={actions[tool]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, marginHorizontal: -spacing.xs },
  growingTile: { flexGrow: 1, maxWidth: '100%' },
});
