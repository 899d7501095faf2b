import { useCallback, useEffect, useState } from 'react';

import { type Plan, type PlansResult, useServices } from '../native';

export interface PlanChoice {
  isLoading: boolean;
  /** The yearly plan first. Empty while loading and when the store is unavailable. */
  plans: Plan[];
  selectedPlan: Plan | undefined;
  selectPlan: (planId: string) => void;
  reload: () => void;
}

export function usePlans(): PlanChoice {
  const { billing } = useServices();
  const [result, setResult] = useState<PlansResult | null>(null);
  const [selectedPlanId, selectPlan] = useState<string | null>(null);

  const reload = useCallback(() => {
    setResult(null);
    void billing.getPlans().then(setResult);
  }, [billing]);
  useEffect(reload, [reload]);

  const plans =
    result?.status === 'available'
      ? [...result.plans].sort((first, second) => second.price - first.price)
      : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  return { isLoading: result === null, plans, selectedPlan, selectPlan, reload };
}
