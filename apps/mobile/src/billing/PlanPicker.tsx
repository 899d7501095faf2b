import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, radii, Skeleton } from '../design';
import { PlanOption } from './PlanOption';
import type { PlanChoice } from './usePlans';

export function PlanPicker({ choice, isDisabled }: { choice: PlanChoice; isDisabled: boolean }) {
  const { t } = useTranslation();

  if (choice.isLoading) {
    return (
      <View
        testID="plans-loading"
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.row}
      >
        <Skeleton height={92} radius={radii.card} style={styles.skeleton} />
        <Skeleton height={92} radius={radii.card} style={styles.skeleton} />
      </View>
    );
  }
  if (choice.plans.length === 0) {
    return (
      <Notice
        testID="store-unavailable"
        tone="warning"
        message={t('billing.storeUnavailable')}
        action={{ label: t('common.retry'), onPress: choice.reload }}
      />
    );
  }

  const monthlyPrice = choice.plans.find(({ period }) => period === 'month')?.price;
  return (
    <View role="radiogroup" style={styles.row}>
      {choice.plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          monthlyPrice={monthlyPrice}
          isSelected={plan === choice.selectedPlan}
          isDisabled={isDisabled}
          onPress={() => choice.selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  skeleton: { flex: 1 },
});
