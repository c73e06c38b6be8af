import type { ProductId } from '@/domain/entitlement';
import type { Product, PurchaseOutcome, StoreAnswer } from '@/services/billing/types';
import { createQueue } from '@/utils/queue';
import { withTimeout } from '@/utils/timeout';

import type { Core } from './core';

const STORE_TIMEOUT_MS = 10_000;
/** Restoring may wait for the user to sign in. */
const RESTORE_TIMEOUT_MS = 120_000;

export type StoreTrouble = 'offline' | 'unavailable';

export interface BillingActions {
  /** Asks the store if online. Resolves to whether it answered; no answer changes nothing. */
  checkEntitlement(): Promise<boolean>;
  loadProducts(): Promise<Product[] | StoreTrouble>;
  /** `unconfirmed`: the store took the purchase but has not listed it yet. */
  buy(productId: ProductId): Promise<PurchaseOutcome | StoreTrouble | 'unconfirmed'>;
  restorePurchases(): Promise<'restored' | 'nothingToRestore' | StoreTrouble>;
}

export function billingActions({ store, services, update, write }: Core): BillingActions {
  // In turn, so that an older answer never lands on a newer one.
  const checks = createQueue();
  const isOnline = (): Promise<boolean> => services.network.isOnline().catch(() => true);

  async function online<Result>(call: () => Promise<Result>): Promise<Result | StoreTrouble> {
    if (!(await isOnline())) return 'offline';
    return call().catch(() => 'unavailable' as const);
  }

  const checkEntitlement = (): Promise<boolean> =>
    checks(async () => {
      const answer = await online<StoreAnswer>(() =>
        withTimeout(services.billing.getEntitlement(), STORE_TIMEOUT_MS),
      );
      if (typeof answer === 'string') return false;
      update({ storeAnswers: store.getState().storeAnswers + 1 });
      if (!answer.fullAccess && !store.getState().entitlement.fullAccess) return true;
      // A store says nothing of a plan that has ended, but no reminder comes after its end.
      const { expiresAt } = answer.fullAccess ? answer : store.getState().entitlement;
      const entitlement = { ...answer, expiresAt, lastVerifiedAt: services.clock().toISOString() };
      // The store's answer wins even when it cannot be cached.
      if ((await write(() => ({ entitlement }))) === 'failed') update({ entitlement });
      return true;
    });

  return {
    checkEntitlement,

    loadProducts: () => online(() => withTimeout(services.billing.getProducts(), STORE_TIMEOUT_MS)),

    buy: (productId) =>
      online(async () => {
        const outcome = await services.billing.purchase(productId);
        if (outcome !== 'purchased') return outcome;
        return (await checkEntitlement()) && store.getState().access.full ? outcome : 'unconfirmed';
      }),

    restorePurchases: () =>
      online(async () => {
        await withTimeout(services.billing.restore(), RESTORE_TIMEOUT_MS);
        if (!(await checkEntitlement())) return 'unavailable';
        return store.getState().access.full ? 'restored' : 'nothingToRestore';
      }),
  };
}
