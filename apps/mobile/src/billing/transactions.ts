import { api, hasErrorCode } from '../api';
import type { StoreTransaction } from '../native';
import {
  type AppThunk,
  callApi,
  changesReceived,
  selectIsPro,
  selectUser,
  syncNow,
} from '../state';

export type PurchaseOutcome =
  | 'succeeded'
  | 'pending'
  | 'canceled'
  | 'failed'
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'alreadyClaimed';

/** Finishes `transaction` only after the server has verified it, so the store keeps it until then. */
export function submitTransaction(
  transaction: StoreTransaction
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services: { billing } }) => {
    const { store, receipt } = transaction;
    try {
      const user = await dispatch(callApi(api.endpoints.verifyPurchase, { store, receipt }));
      dispatch(changesReceived({ user }));
    } catch (error) {
      if (hasErrorCode(error, 'purchase_pending')) return 'pending';
      return hasErrorCode(error, 'purchase_already_claimed') ? 'alreadyClaimed' : 'unconfirmed';
    }
    // The sync brings the new limits. A transaction that fails to finish is sent again at launch.
    await Promise.allSettled([billing.finishTransaction(transaction), dispatch(syncNow())]);
    return selectIsPro(getState()) ? 'succeeded' : 'nothingToRestore';
  };
}

export function purchasePlan(planId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services: { billing } }) => {
    const user = selectUser(getState());
    if (!user) return 'failed';
    const result = await billing.purchase(planId, user.id);
    return result.status === 'purchased'
      ? dispatch(submitTransaction(result.transaction))
      : result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    const result = await billing.restore();
    if (result.status !== 'restored')
      return result.status === 'failed' ? 'restoreFailed' : 'canceled';
    let outcome: PurchaseOutcome = 'nothingToRestore';
    for (const transaction of result.transactions) {
      outcome = await dispatch(submitTransaction(transaction));
      if (outcome === 'succeeded') break;
    }
    return outcome;
  };
}
