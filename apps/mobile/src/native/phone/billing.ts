import { Platform } from 'react-native';
import * as store from 'react-native-iap';

import {
  PLAN_IDS,
  type BillingService,
  type PurchaseResult,
  type StoreTransaction,
} from '../billing';
import { createEmitter } from '../emitter';
import { classifyDialogError, hasErrorCode } from './errors';
import { buildPurchaseRequest, convertToPlan, fetchSubscriptions } from './storeProducts';

const ANDROID_PACKAGE_NAME = 'app.octavo.mobile';

function convertPurchaseError(error: unknown): PurchaseResult {
  const pendingCodes = [store.ErrorCode.DeferredPayment, store.ErrorCode.Pending];
  if (pendingCodes.some(code => hasErrorCode(error, code))) return { status: 'pending' };
  return classifyDialogError(error, store.ErrorCode.UserCancelled);
}

async function listUnfinishedPurchases(): Promise<store.Purchase[]> {
  if (Platform.OS === 'ios') return store.getPendingTransactionsIOS();
  const purchases = await store.getAvailablePurchases();
  return purchases.filter(
    purchase => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)
  );
}

async function openSubscriptionPage(): Promise<void> {
  // Android requires a product ID, even for a user who subscribed in another store.
  const [purchase] = Platform.OS === 'android' ? await store.getAvailablePurchases() : [];
  await store.deepLinkToSubscriptions({
    packageNameAndroid: ANDROID_PACKAGE_NAME,
    skuAndroid: purchase?.productId ?? PLAN_IDS.month,
  });
}

export function createBilling(): BillingService {
  const unrequestedTransactions = createEmitter<StoreTransaction>();
  const purchasesById = new Map<string, store.Purchase>();
  let openRequest: { planId: string; resolve: (result: PurchaseResult) => void } | null = null;
  let subscriptions: store.EventSubscription[] | null = null;

  /** Returns no transaction for a purchase that has not been paid. */
  function registerPurchase(purchase: store.Purchase): StoreTransaction[] {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
    purchasesById.set(purchase.id, purchase);
    const storeName = Platform.OS === 'ios' ? 'apple' : 'google';
    return [{ id: purchase.id, store: storeName, receipt: purchase.purchaseToken }];
  }

  function settleRequest(result: PurchaseResult) {
    openRequest?.resolve(result);
    openRequest = null;
  }

  function handlePurchaseUpdate(purchase: store.Purchase) {
    const [transaction] = registerPurchase(purchase);
    if (openRequest?.planId === purchase.productId) {
      settleRequest(transaction ? { status: 'purchased', transaction } : { status: 'pending' });
    } else if (transaction) {
      unrequestedTransactions.emit(transaction);
    }
  }

  async function connect() {
    if (subscriptions) return;
    if (!(await store.initConnection())) throw new Error('initConnection returned false');
    subscriptions ??= [
      store.purchaseUpdatedListener(handlePurchaseUpdate),
      store.purchaseErrorListener(error => settleRequest(convertPurchaseError(error))),
    ];
  }

  return {
    async getPlans() {
      const products = await connect()
        .then(fetchSubscriptions)
        .catch(() => []);
      if (products.length === 0) return { status: 'unavailable' };
      return { status: 'available', plans: products.map(convertToPlan) };
    },
    async purchase(planId, userId) {
      try {
        await connect();
        const product = (await fetchSubscriptions()).find(({ id }) => id === planId);
        if (!product) return { status: 'failed' };
        // The outcome arrives through the listeners; the request rejects only if it cannot start.
        return await new Promise<PurchaseResult>((resolve, reject) => {
          openRequest = { planId, resolve };
          store.requestPurchase(buildPurchaseRequest(product, userId)).catch(reject);
        });
      } catch (error) {
        openRequest = null;
        return convertPurchaseError(error);
      }
    },
    async restore() {
      try {
        await connect();
        await store.restorePurchases();
        const purchases = await store.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
        return { status: 'restored', transactions: purchases.flatMap(registerPurchase) };
      } catch (error) {
        return classifyDialogError(error, store.ErrorCode.UserCancelled);
      }
    },
    async getStatus() {
      const purchases = await connect()
        .then(listUnfinishedPurchases)
        .catch(() => null);
      if (!purchases) return { status: 'unavailable' };
      return { status: 'available', unfinishedTransactions: purchases.flatMap(registerPurchase) };
    },
    async finishTransaction({ id }) {
      const purchase = purchasesById.get(id);
      // After a failure the store keeps the transaction, and `getStatus` reports it again.
      if (purchase)
        await store.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    },
    subscribe: unrequestedTransactions.subscribe,
    openSubscriptionManagement: () =>
      connect()
        .then(openSubscriptionPage)
        .then(
          () => 'completed',
          () => 'failed'
        ),
  };
}
