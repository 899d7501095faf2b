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
  const isSingleRow = useGridColumnCount() === 4 && !isPro;
  if (!quota) return !hasSyncFailed && <Skeleton height={116} radius={radii.card} />;

  return (
    <Card testID="quota-card" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" font="semibold" style={styles.title}>
          {t('home.leftToday')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('home.resets', { time: formatTime(quota.resetsAt) })}
        </Text>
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
          <View key={entry.type} style={[styles.meter, !isSingleRow && styles.thirdWidth]}>
            <QuotaMeter {...entry} limit={quota.usage[entry.type].limit} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    minHeight: 44,
  },
  title: { flexGrow: 1 },
  meters: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  // A meter is at least as wide as its label, so long labels and large text wrap to another row.
  meter: { flexGrow: 1, minWidth: '16%' },
  thirdWidth: { minWidth: '30%', flexGrow: 0 },
  label: { marginBottom: 6, fontSize: 11 },
});
