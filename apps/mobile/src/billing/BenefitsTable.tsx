import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../api';
import {
  Card,
  Icon,
  radii,
  Skeleton,
  spacing,
  Text,
  toolIcons,
  useHasLargeText,
  useIsCompact,
} from '../design';
import { useFormatters } from '../i18n';
import { PLAN_QUOTAS } from '../state';

const NOT_INCLUDED = '–';

/** Compares the daily limits of both plans, as the server enforces them. */
export function BenefitsTable() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { data: config, isError } = api.useGetConfigQuery();
  if (!config) return !isError && <Skeleton height={256} radius={radii.card} />;
  const rows = PLAN_QUOTAS.flatMap(quota =>
    config.dailyLimits
      .filter(limit => limit.quotaType === quota.type)
      .map(limit => ({ ...quota, ...limit }))
  );
  // Large text puts the amounts on a line below their name.
  const rowStyle = [styles.row, hasLargeText && styles.stackedRow];
  const freeStyle = hasLargeText ? styles.wideFill : styles.cell;
  const proStyle = hasLargeText ? styles.fill : styles.cell;

  return (
    <Card style={styles.table}>
      <View style={rowStyle}>
        <Text
          variant="label"
          color="textMuted"
          style={hasLargeText ? styles.fullWidth : styles.fill}
        >
          {t('billing.everyDay')}
        </Text>
        <View style={freeStyle}>
          <Text variant="label" color="textMuted">
            {t('billing.free')}
          </Text>
        </View>
        <View style={proStyle}>
          <Text variant="label" color="accent">
            {t('common.pro')}
          </Text>
        </View>
      </View>
      {rows.map(({ type, tool, free, pro }) => (
        <View key={type} accessible style={rowStyle}>
          {!hasLargeText && <Icon icon={toolIcons[tool]} size={18} color={tool} />}
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            style={hasLargeText ? styles.fullWidth : styles.fill}
          >
            {type === 'transcriptionMinute' ? t('billing.transcriptMinutes') : t(`quota.${type}`)}
          </Text>
          <View style={freeStyle}>
            <Text variant="secondary" color="textMuted">
              {free > 0 ? formatNumber(free) : NOT_INCLUDED}
            </Text>
          </View>
          <View style={proStyle}>
            <Text font="bold">{formatNumber(pro)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  fullWidth: { width: '100%' },
  fill: { flex: 1, minWidth: 0 },
  wideFill: { flex: 2, minWidth: 0 },
  cell: { minWidth: 38, alignItems: 'flex-end' },
});
