import {
  fetchProducts,
  type ProductSubscription,
  type RequestPurchaseProps,
} from 'react-native-iap';

import { PLAN_IDS, type Plan } from '../billing';

export async function fetchSubscriptions(): Promise<ProductSubscription[]> {
  const products = await fetchProducts({ skus: Object.values(PLAN_IDS), type: 'subs' });
  return (products ?? []).flatMap(product => (product.type === 'subs' ? product : []));
}

/** Google lists promotional offers beside the base plan, which is the one with a single phase. */
function findBasePlanOffer(product: ProductSubscription) {
  return product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
  );
}

export function convertToPlan(product: ProductSubscription): Plan {
  const { displayPrice, price } = findBasePlanOffer(product) ?? product;
  return {
    id: product.id,
    period: product.id === PLAN_IDS.year ? 'year' : 'month',
    displayPrice,
    price: price ?? 0,
    currencyCode: product.currency,
  };
}

export function buildPurchaseRequest(
  product: ProductSubscription,
  userId: string
): RequestPurchaseProps {
  const sku = product.id;
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : null,
      },
    },
  };
}
