import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Pulse } from './Pulse';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.thumbnail,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <Pulse
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised },
        style,
      ]}
    />
  );
}

/** The loading state of a list of `ListRow`s with a leading picture. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View testID="skeleton-rows" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
