import { v4 as createUuid } from 'uuid';

import { PLAN_IDS, type BillingService, type Plan, type StoreTransaction } from '../src/native';

export type BillingOutcome =
  'success' | 'cancel' | 'failure' | 'pending' | 'unavailable' | 'nothingToRestore';

const PLANS: Plan[] = [
  { id: PLAN_IDS.year, period: 'year', displayPrice: '$59.99', price: 59.99, currencyCode: 'USD' },
  { id: PLAN_IDS.month, period: 'month', displayPrice: '$9.99', price: 9.99, currencyCode: 'USD' },
];

/** A store whose receipts only the development server accepts. */
export function createFakeBilling(
  getOutcome: () => BillingOutcome = () => 'success',
  delayMs = 600
): BillingService {
  const unfinishedTransactions = new Map<string, StoreTransaction>();

  function createTransaction(planId: string): StoreTransaction {
    const id = createUuid();
    const transaction: StoreTransaction = { id, store: 'apple', receipt: `dev:${planId}:${id}` };
    unfinishedTransactions.set(id, transaction);
    return transaction;
  }

  async function waitForOutcome(): Promise<BillingOutcome> {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return getOutcome();
  }

  return {
    async getPlans() {
      const outcome = await waitForOutcome();
      return outcome === 'unavailable'
        ? { status: outcome }
        : { status: 'available', plans: PLANS };
    },
    async purchase(planId) {
      switch (await waitForOutcome()) {
        case 'cancel':
          return { status: 'canceled' };
        case 'pending':
          return { status: 'pending' };
        case 'failure':
        case 'unavailable':
          return { status: 'failed' };
        default:
          return { status: 'purchased', transaction: createTransaction(planId) };
      }
    },
    async restore() {
      switch (await waitForOutcome()) {
        case 'nothingToRestore':
          return { status: 'restored', transactions: [] };
        case 'failure':
        case 'unavailable':
          return { status: 'failed' };
        default:
          return { status: 'restored', transactions: [createTransaction(PLAN_IDS.year)] };
      }
    },
    getStatus: async () =>
      getOutcome() === 'unavailable'
        ? { status: 'unavailable' }
        : { status: 'available', unfinishedTransactions: [...unfinishedTransactions.values()] },
    finishTransaction: async ({ id }) => void unfinishedTransactions.delete(id),
    subscribe: () => () => {},
    openSubscriptionManagement: async () => 'completed',
  };
}
