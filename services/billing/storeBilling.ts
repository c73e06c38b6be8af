import {
  OWNS_NOTHING,
  periodEnd,
  PRODUCT_IDS,
  type Ownership,
  type ProductId,
  type Subscription,
} from '@/domain/entitlement';
import { withSystemPrompt } from '@/modules/device-privacy';
import type { NativeStore, StorePurchase } from '@/modules/store-billing';

import type { Billing } from './types';

/** The product ids in App Store Connect and the Play Console. */
const STORE_IDS: Record<ProductId, string> = {
  weekly: 'full_access_weekly',
  yearly: 'full_access_yearly',
  lifetime: 'full_access_lifetime',
};
const SUBSCRIPTIONS = [STORE_IDS.weekly, STORE_IDS.yearly];

const productIdOf = (storeId: string): ProductId | undefined =>
  PRODUCT_IDS.find((id) => STORE_IDS[id] === storeId);

function nextBoundary(productId: Subscription, purchasedAt: Date, now: Date): Date {
  let periods = 1;
  while (periodEnd(productId, purchasedAt, periods) <= now) periods += 1;
  return periodEnd(productId, purchasedAt, periods);
}

/** A subscription that a store lists as purchased is in force, even in its grace period. */
function ownershipOf(purchase: StorePurchase, now: Date): Ownership[] {
  const productId = productIdOf(purchase.productId);
  if (!productId || purchase.state !== 'purchased') return [];
  if (productId === 'lifetime') return [{ ...OWNS_NOTHING, fullAccess: true, productId }];
  const reported = purchase.expiresAtMs ?? null;
  const expiry =
    reported === null ? nextBoundary(productId, new Date(purchase.purchasedAtMs), now) : new Date(reported);
  return [
    {
      fullAccess: true,
      productId,
      expiresAt: expiry.toISOString(),
      willRenew: purchase.willRenew,
      expiryIsEstimate: reported === null,
      hasSubscription: true,
    },
  ];
}

const endOf = ({ expiresAt }: Ownership): number =>
  expiresAt === null ? Number.MAX_VALUE : Date.parse(expiresAt);

/** Makes every decision for the native module. Without that module there is no store, and never any access. */
export function createStoreBilling(native: NativeStore | null, clock: () => Date): Billing {
  function store(): NativeStore {
    if (!native) throw new Error('This build has no store');
    return native;
  }

  /** Google refunds what is not acknowledged within three days, so every query tries again. Never rejects. */
  const finishAll = (purchases: readonly StorePurchase[]): Promise<unknown> =>
    Promise.all(
      purchases
        .filter(({ state, finished }) => !finished && (state === 'purchased' || state === 'ended'))
        .map(({ token }) =>
          store()
            .finish(token)
            .catch(() => undefined),
        ),
    );

  /** Longest-lasting first. */
  async function owned(): Promise<Ownership[]> {
    const purchases = await store().getPurchases();
    // The answer does not wait: what is paid for is owned either way.
    void finishAll(purchases);
    return purchases
      .flatMap((purchase) => ownershipOf(purchase, clock()))
      .sort((a, b) => endOf(b) - endOf(a));
  }

  return {
    isSandbox: false,
    manageUrl: native?.manageUrl ?? null,

    async getProducts() {
      const offered = await store().getProducts(SUBSCRIPTIONS, [STORE_IDS.lifetime]);
      const products = PRODUCT_IDS.flatMap((id) =>
        offered.filter((product) => product.id === STORE_IDS[id]).map(({ price }) => ({ id, price })),
      );
      if (products.length === 0) throw new Error('The store offers no products');
      return products;
    },

    async purchase(productId) {
      try {
        await finishAll((await store().getPurchases()).filter(({ state }) => state === 'ended'));
        const result = await withSystemPrompt(() => store().purchase(STORE_IDS[productId]));
        if (result === 'unverified') return 'failed';
        return result === 'alreadyOwned' ? 'purchased' : result;
      } catch {
        return 'failed';
      }
    },

    async restore() {
      await withSystemPrompt(() => store().sync());
      return (await owned()).flatMap(({ productId }) => productId ?? []);
    },

    getEntitlement: () =>
      owned().then(
        (all) => ({ ...(all[0] ?? OWNS_NOTHING), hasSubscription: all.some((each) => each.hasSubscription) }),
        () => 'couldNotCheck',
      ),

    onChange(listener) {
      const subscription = native?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
