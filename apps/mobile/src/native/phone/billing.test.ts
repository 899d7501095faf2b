import { Platform } from 'react-native';

import { PLAN_IDS } from '../billing';
import { createBilling } from './billing';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(async () => true),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));
const store = jest.requireMock('react-native-iap');

const PRODUCT = {
  id: PLAN_IDS.year,
  type: 'subs',
  displayPrice: '€50',
  price: 50,
  currency: 'EUR',
};
const PURCHASE = {
  id: '1',
  productId: PLAN_IDS.year,
  purchaseState: 'purchased',
  purchaseToken: 'receipt',
};
const TRANSACTION = {
  id: '1',
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  receipt: 'receipt',
};

function answerPurchaseRequest(addListener: jest.Mock, event: object) {
  store.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

function buildOffer(offerTokenAndroid: string, price: number, phaseCount: number) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, price, displayPrice: `€${price}`, pricingPhasesAndroid };
}

beforeEach(() => {
  jest.clearAllMocks();
  store.fetchProducts.mockResolvedValue([PRODUCT]);
  answerPurchaseRequest(store.purchaseUpdatedListener, PURCHASE);
});

it("lists the base plan's price, not a free trial's", async () => {
  const subscriptionOffers = [buildOffer('trial', 0, 2), buildOffer('base', 60, 1)];
  store.fetchProducts.mockResolvedValue([{ ...PRODUCT, subscriptionOffers }]);

  expect(await createBilling().getPlans()).toEqual({
    status: 'available',
    plans: [
      { id: PLAN_IDS.year, period: 'year', displayPrice: '€60', price: 60, currencyCode: 'EUR' },
    ],
  });
});

it('reports a store that cannot connect as unavailable', async () => {
  store.initConnection.mockResolvedValueOnce(false);

  expect(await createBilling().getPlans()).toEqual({ status: 'unavailable' });
});

it('binds the purchase to the user', async () => {
  await createBilling().purchase(PLAN_IDS.year, 'user-id');

  expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'user-id' },
    google: { obfuscatedAccountId: 'user-id' },
  });
});

it('finishes a transaction only when asked to', async () => {
  const billing = createBilling();

  const result = await billing.purchase(PLAN_IDS.year, 'user-id');
  expect(result).toEqual({ status: 'purchased', transaction: TRANSACTION });
  expect(store.finishTransaction).not.toHaveBeenCalled();

  await billing.finishTransaction({ ...TRANSACTION, store: 'apple' });
  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

it.each([
  ['user-cancelled', 'canceled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'failed'],
])('reports the purchase error %s as %s', async (code, status) => {
  answerPurchaseRequest(store.purchaseErrorListener, { code });

  expect(await createBilling().purchase(PLAN_IDS.year, 'user-id')).toEqual({ status });
});

it('delivers a pending purchase to subscribers once it is paid', async () => {
  const billing = createBilling();
  const listener = jest.fn();
  billing.subscribe(listener);
  answerPurchaseRequest(store.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });
  expect(await billing.purchase(PLAN_IDS.year, 'user-id')).toEqual({ status: 'pending' });

  store.purchaseUpdatedListener.mock.lastCall[0](PURCHASE);

  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});

it('reports the transactions that an earlier launch left unfinished', async () => {
  store.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);
  store.getAvailablePurchases.mockResolvedValue([
    PURCHASE,
    { ...PURCHASE, id: '2', isAcknowledgedAndroid: true },
  ]);

  expect(await createBilling().getStatus()).toEqual({
    status: 'available',
    unfinishedTransactions: [TRANSACTION],
  });
});

it('restores paid purchases only', async () => {
  store.getAvailablePurchases.mockResolvedValue([
    PURCHASE,
    { ...PURCHASE, id: '2', purchaseState: 'pending' },
  ]);

  expect(await createBilling().restore()).toEqual({
    status: 'restored',
    transactions: [TRANSACTION],
  });
});

it('names the owned subscription when it opens the Play Store', async () => {
  store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect(await createBilling().openSubscriptionManagement()).toBe('completed');
  expect(store.deepLinkToSubscriptions.mock.lastCall[0].skuAndroid).toBe(
    Platform.OS === 'android' ? PLAN_IDS.year : PLAN_IDS.month
  );
});
