import { useState } from 'react';

import { type AppThunk, useAppDispatch, useAsyncAction } from '../state';
import { type PurchaseOutcome, purchasePlan, restorePurchases } from './transactions';

export type PurchaseStatus = 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome;

export interface Purchase {
  status: PurchaseStatus;
  isBusy: boolean;
  purchase: (planId: string) => void;
  restore: () => void;
}

const BUSY_STATUSES: PurchaseStatus[] = ['purchasing', 'restoring', 'succeeded'];

export function usePurchase(onSuccess: () => void): Purchase {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const { run } = useAsyncAction();

  async function runFlow(
    pendingStatus: PurchaseStatus,
    flow: AppThunk<Promise<PurchaseOutcome>>
  ): Promise<void> {
    setStatus(pendingStatus);
    const outcome = await dispatch(flow).catch(() => 'failed' as const);
    setStatus(outcome);
    if (outcome === 'succeeded') onSuccess();
  }

  return {
    status,
    isBusy: BUSY_STATUSES.includes(status),
    purchase: planId => run(() => runFlow('purchasing', purchasePlan(planId))),
    restore: () => run(() => runFlow('restoring', restorePurchases())),
  };
}
