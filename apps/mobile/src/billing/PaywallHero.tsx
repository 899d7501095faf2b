import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuotaType } from '../api';
import { Logo, spacing, Text } from '../design';
import { PRO_PLAN_NAME, useFormatters } from '../i18n';
import { selectQuota, useAppSelector } from '../state';

interface PaywallHeroProps {
  /** The limit that opened the Paywall, if one did. */
  quotaType: QuotaType | undefined;
  isPro: boolean;
}

export function PaywallHero({ quotaType, isPro }: PaywallHeroProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const resetsAt = useAppSelector(state => selectQuota(state)?.resetsAt);

  function getReason(): string {
    if (isPro) {
      return quotaType && resetsAt
        ? t('billing.proLimit', { time: formatTime(resetsAt) })
        : t('billing.active');
    }
    if (!quotaType) return t('billing.tagline');
    if (quotaType === 'speech' || quotaType === 'dictation') return t('errors.quota_exceeded');
    return t(`billing.reason.${quotaType}`);
  }

  return (
    <View style={styles.hero}>
      <Logo size={64} />
      <Text role="heading" variant="title">
        {PRO_PLAN_NAME}
      </Text>
      <Text testID="paywall-reason" color="textSecondary" isCentered>
        {getReason()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: spacing.xs } });
