import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ProgressBar, radii, Skeleton, spacing, Text } from '../design';
import { useFormatters } from '../i18n';
import {
  PLAN_QUOTAS,
  selectIsPro,
  selectQuota,
  selectRemainingQuota,
  selectSyncErrorCode,
  useAppSelector,
} from '../state';
import { useGridColumnCount } from './useGridColumnCount';

const METER_PADDING = 5;

function QuotaMeter({ type, tool, limit }: (typeof PLAN_QUOTAS)[number] & { limit: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const remainingCount = useAppSelector(state => selectRemainingQuota(state, type)) ?? 0;
  const label = t(`quota.${type}`);

  return (
    <>
      <Text testID={`quota-${type}`} variant="subheading" isTabular>
        {formatNumber(remainingCount)}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <ProgressBar progress={remainingCount / limit} color={tool} label={label} />
    </>
  );
}

/** What is left of each daily limit that the user's plan includes. */
export function QuotaCard({ onGetPro }: { onGetPro: () => void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const quota = useAppSelector(selectQuota);
  const isPro = useAppSelector(selectIsPro);
  const hasSyncFailed = useAppSelector(selectSyncErrorCode) !== null;
  const columnCount = useGridColumnCount();
  const isSingleRow = columnCount === 4 && !isPro;
  const gridStyle = columnCount === 2 ? styles.halfWidth : styles.thirdWidth;
  if (!quota) return !hasSyncFailed && <Skeleton height={116} radius={radii.card} />;

  return (
    <Card testID="quota-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" font="semibold" style={styles.title}>
            {t('home.leftToday')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('home.resets', { time: formatTime(quota.resetsAt) })}
          </Text>
        </View>
        {!isPro && (
          <Button
            testID="home-get-pro"
            variant="text"
            size="small"
            label={t('common.getPro')}
            onPress={onGetPro}
          />
        )}
      </View>
      <View style={styles.meters}>
        {PLAN_QUOTAS.filter(({ type }) => quota.usage[type].limit > 0).map(entry => (
          <View
            key={entry.type}
            style={[styles.meter, isSingleRow ? styles.sharedWidth : gridStyle]}
          >
            <QuotaMeter {...entry} limit={quota.usage[entry.type].limit} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  // The reset time wraps below the title first; the button wraps only if it leaves too little room.
  titles: {
    flex: 1,
    minWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingVertical: 10,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  meters: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -METER_PADDING },
  // A meter is at least as wide as its label, so long labels and large text wrap to another row.
  meter: { paddingHorizontal: METER_PADDING, maxWidth: '100%' },
  sharedWidth: { flexGrow: 1, minWidth: '17%' },
  thirdWidth: { minWidth: '33.3%' },
  halfWidth: { minWidth: '50%' },
  label: { marginBottom: 6, fontSize: 11, lineHeight: 17 },
});
