import { createTestStore } from '../../test/createTestStore';
import { buildUser } from '../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../test/fakeApi';
import { PLAN_IDS } from '../native';
import { purchasePlan, restorePurchases } from './transactions';

test.each([
  { response: buildUser({ isPro: true }), expectedOutcome: 'succeeded', finishedCount: 1 },
  { response: NETWORK_FAILURE, expectedOutcome: 'unconfirmed', finishedCount: 0 },
  {
    response: buildErrorResponse(409, 'purchase_pending'),
    expectedOutcome: 'pending',
    finishedCount: 0,
  },
  {
    response: buildErrorResponse(409, 'purchase_already_claimed'),
    expectedOutcome: 'alreadyClaimed',
    finishedCount: 0,
  },
])(
  'a purchase that is $expectedOutcome finishes $finishedCount transaction(s)',
  async ({ response, expectedOutcome, finishedCount }) => {
    const { store, server, services } = createTestStore();
    server.respond('POST /purchases', response);

    expect(await store.dispatch(purchasePlan(PLAN_IDS.year))).toBe(expectedOutcome);
    expect(services.billing.finishTransaction).toHaveBeenCalledTimes(finishedCount);
  }
);

test('an expired subscription restores nothing', async () => {
  const { store, server } = createTestStore();
  server.respond('POST /purchases', buildUser({ isPro: false }));

  expect(await store.dispatch(restorePurchases())).toBe('nothingToRestore');
});
