import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BenefitsTable,
  PaywallHero,
  PlanPicker,
  PurchaseFooter,
  usePlans,
  usePurchase,
} from '../billing';
import { Button, FormScrollView, Glow, IconButton, Screen, spacing, useToast } from '../design';
import type { RootScreenProps } from '../navigation/types';
import { selectIsOffline, selectIsPro, useAppSelector } from '../state';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const hasPro = useAppSelector(selectIsPro);
  const planChoice = usePlans();
  const purchase = usePurchase(() => {
    showToast({ message: t('billing.active') });
    if (navigation.isFocused()) navigation.goBack();
  });
  // The offer stays on screen while a completed purchase closes it.
  const isPro = hasPro && !purchase.isBusy;

  const footer = isPro ? (
    <Button testID="paywall-done" label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <PurchaseFooter plan={planChoice.selectedPlan} purchase={purchase} />
  );

  return (
    <Screen testID="paywall-screen" backdrop={<Glow color="image" y={0.15} />}>
      <View style={styles.header}>
        <IconButton
          testID="paywall-close"
          icon={X}
          fill="surfaceRaised"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {!isPro && (
          <Button
            testID="paywall-restore"
            variant="text"
            size="small"
            label={t('billing.restore')}
            isLoading={purchase.status === 'restoring'}
            isDisabled={purchase.isBusy || isOffline}
            onPress={purchase.restore}
          />
        )}
      </View>
      <FormScrollView footer={footer}>
        <PaywallHero quotaType={route.params?.quotaType} isPro={isPro} />
        <BenefitsTable />
        {!isPro && <PlanPicker choice={planChoice} isDisabled={purchase.isBusy} />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
