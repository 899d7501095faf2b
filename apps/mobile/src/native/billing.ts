import type { Canceled, DialogOutcome, Failed, Unsubscribe } from './results';

/** The subscription product IDs, which are the same in both stores. */
export const PLAN_IDS = { month: 'octavo.pro.monthly', year: 'octavo.pro.yearly' } as const;

export interface Plan {
  id: string;
  period: keyof typeof PLAN_IDS;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreTransaction {
  id: string;
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token, for the server to verify. */
  receipt: string;
}

interface Unavailable {
  status: 'unavailable';
}

export type PlansResult = { status: 'available'; plans: Plan[] } | Unavailable;

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | Canceled
  | Failed;

export type RestoreResult =
  { status: 'restored'; transactions: StoreTransaction[] } | Canceled | Failed;

export type BillingStatus =
  { status: 'available'; unfinishedTransactions: StoreTransaction[] } | Unavailable;

/** The app stores' own billing. Only the server decides whether an account is Pro. */
export interface BillingService {
  getPlans(): Promise<PlansResult>;
  /** The store records `userId` in the transaction, which binds the purchase to that account. */
  purchase(planId: string, userId: string): Promise<PurchaseResult>;
  /** `transactions` is empty when the store account has no active subscription. */
  restore(): Promise<RestoreResult>;
  /** Call at launch, and send the unfinished transactions to the server again. */
  getStatus(): Promise<BillingStatus>;
  /** Call only after the server has verified `transaction`. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions that arrive outside `purchase`: renewals and approved pending ones. */
  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<DialogOutcome>;
}
