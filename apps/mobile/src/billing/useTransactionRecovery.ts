import { useEffect } from 'react';

import { type StoreTransaction, useServices } from '../native';
import { selectIsOffline, selectIsSignedIn, useAppDispatch, useAppSelector } from '../state';
import { submitTransaction } from './transactions';

/** Sends the server unfinished transactions, and those that arrive outside the Paywall. */
export function useTransactionRecovery(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const canSubmit = useAppSelector(state => selectIsSignedIn(state) && !selectIsOffline(state));

  useEffect(() => {
    if (!canSubmit) return;
    const handleTransaction = (transaction: StoreTransaction): void =>
      void dispatch(submitTransaction(transaction));
    void billing.getStatus().then(result => {
      if (result.status === 'available') result.unfinishedTransactions.forEach(handleTransaction);
    });
    return billing.subscribe(handleTransaction);
  }, [billing, canSubmit, dispatch]);
}
