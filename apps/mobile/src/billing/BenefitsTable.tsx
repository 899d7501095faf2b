import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../api';
import { Card, Icon, radii, Skeleton, spacing, Text, toolIcons } from '../design';
import { useFormatters } from '../i18n';
import { PLAN_QUOTAS } from '../state';

const NOT_INCLUDED = '–';

/** Compares the daily limits of both plans, as the server enforces them. */
export function BenefitsTable() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: config, isError } = api.useGetConfigQuery();
  if (!config) return !isError && <Skeleton height={256} radius={radii.card} />;
  const rows = PLAN_QUOTAS.flatMap(quota =>
    config.dailyLimits
      .filter(limit => limit.quotaType === quota.type)
      .map(limit => ({ ...quota, ...limit }))
  );

  return (
    <Card style={styles.table}>
      <View style={styles.row}>
        <Text variant="label" color="textMuted" style={styles.name}>
          {t('billing.everyDay')}
        </Text>
        <View style={styles.cell}>
          <Text variant="label" color="textMuted">
            {t('billing.free')}
          </Text>
        </View>
        <View style={styles.cell}>
          <Text variant="label" color="accent">
            {t('common.pro')}
          </Text>
        </View>
      </View>
      {rows.map(({ type, tool, free, pro }) => (
        <View key={type} accessible style={styles.row}>
          <Icon icon={toolIcons[tool]} size={18} color={tool} />
          <Text style={styles.name}>
            {type === 'transcriptionMinute' ? t('billing.transcriptMinutes') : t(`quota.${type}`)}
          </Text>
          <View style={styles.cell}>
            <Text variant="secondary" color="textMuted">
              {free > 0 ? formatNumber(free) : NOT_INCLUDED}
            </Text>
          </View>
          <View style={styles.cell}>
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
  name: { flex: 1 },
  cell: { minWidth: 44, alignItems: 'flex-end' },
});
