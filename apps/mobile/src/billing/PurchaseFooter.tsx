import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, spacing, Text } from '../design';
import { LegalLinks } from '../device/LegalLinks';
import type { Plan } from '../native';
import { selectIsOffline, useAppSelector } from '../state';
import type { Purchase, PurchaseStatus } from './usePurchase';

const NOTICE_TONES = {
  pending: 'info',
  canceled: 'info',
  nothingToRestore: 'info',
  unconfirmed: 'warning',
  alreadyClaimed: 'warning',
  failed: 'danger',
  restoreFailed: 'danger',
} as const;

function hasNotice(status: PurchaseStatus): status is keyof typeof NOTICE_TONES {
  return status in NOTICE_TONES;
}

export function PurchaseFooter({ plan, purchase }: { plan: Plan | undefined; purchase: Purchase }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { status } = purchase;
  // Buying again while the store holds a payment could charge twice.
  const hasOpenPayment = status === 'pending' || status === 'unconfirmed';

  return (
    <>
      {hasNotice(status) && (
        <Notice
          testID="purchase-notice"
          tone={NOTICE_TONES[status]}
          message={t(`billing.outcome.${status}`)}
        />
      )}
      <Button
        testID="paywall-continue"
        label={t('common.continue')}
        isLoading={status === 'purchasing'}
        isDisabled={!plan || purchase.isBusy || hasOpenPayment || isOffline}
        onPress={() => plan && purchase.purchase(plan.id)}
      />
      {plan && (
        <Text variant="caption" color="textMuted" isCentered>
          {t(`billing.renewal.${plan.period}`, { price: plan.displayPrice })}
        </Text>
      )}
      <LegalLinks style={styles.links} />
    </>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -18, marginBottom: -spacing.md },
});
