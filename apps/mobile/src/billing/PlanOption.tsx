import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  applyOpacity,
  Badge,
  radii,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '../design';
import { useFormatters } from '../i18n';
import type { Plan } from '../native';

const MONTHS_PER_YEAR = 12;

interface PlanOptionProps {
  plan: Plan;
  /** The price of the monthly plan, against which a yearly plan's saving is computed. */
  monthlyPrice: number | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, monthlyPrice, isSelected, ...props }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatCurrency, formatPercent } = useFormatters();
  const isYearly = plan.period === 'year';
  const pricePerMonth = isYearly ? plan.price / MONTHS_PER_YEAR : plan.price;
  const savedFraction = monthlyPrice ? 1 - pricePerMonth / monthlyPrice : 0;

  return (
    <Touchable
      testID={`plan-${plan.period}`}
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.option,
        isSelected
          ? { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.08) }
          : { borderColor: colors.border },
      ]}
      {...props}
    >
      <Text variant="secondary" font="semibold" color={isSelected ? 'accent' : 'textSecondary'}>
        {t(`billing.period.${plan.period}`)}
      </Text>
      <Text variant="heading">{plan.displayPrice}</Text>
      <Text variant="caption" color="textSecondary">
        {isYearly
          ? t('billing.pricePerMonth', { price: formatCurrency(pricePerMonth, plan.currencyCode) })
          : t('billing.billedMonthly')}
      </Text>
      {savedFraction >= 0.01 && (
        <Badge
          label={t('billing.saving', { percent: formatPercent(savedFraction) })}
          style={hasLargeText ? styles.innerBadge : styles.badge}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  badge: { position: 'absolute', top: -9, end: spacing.md },
  innerBadge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
