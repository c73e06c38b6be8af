import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { Instant } from './day';

export const PRODUCT_IDS = ['weekly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];
export type Subscription = Exclude<ProductId, 'lifetime'>;

export const periodEnd = (productId: Subscription, start: Date, periods: number): Date =>
  productId === 'weekly' ? addDays(start, 7 * periods) : addMonths(start, 12 * periods);

/** What a store says that its account owns now. */
export interface Ownership {
  fullAccess: boolean;
  productId: ProductId | null;
  expiresAt: Instant | null;
  willRenew: boolean;
  /** Google Play reports no expiry, so the next period boundary stands in. */
  expiryIsEstimate: boolean;
  /** Also beside lifetime, since buying that cancels no subscription. */
  hasSubscription: boolean;
}

/** A store's last answer. */
export interface Entitlement extends Ownership {
  lastVerifiedAt: Instant | null;
}

export const OWNS_NOTHING: Ownership = {
  fullAccess: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
  expiryIsEstimate: false,
  hasSubscription: false,
};

export const NEVER_VERIFIED: Entitlement = { ...OWNS_NOTHING, lastVerifiedAt: null };

/** Whether the last answer still holds. Only a known end, passed since that answer, revokes without a store. */
export function hasFullAccess(entitlement: Entitlement, now: Date): boolean {
  const { fullAccess, expiresAt, willRenew, expiryIsEstimate, lastVerifiedAt } = entitlement;
  if (!fullAccess) return false;
  if (expiresAt === null || willRenew || expiryIsEstimate) return true;
  const grantedPastExpiry =
    lastVerifiedAt !== null && lastVerifiedAt >= expiresAt && lastVerifiedAt <= now.toISOString();
  return grantedPastExpiry || now.toISOString() < expiresAt;
}

/** Now or, if that is earlier, when the plan was last known to end. After that it may have lapsed unnoticed. */
export const paidUpTo = ({ expiresAt }: Entitlement, now: Date): Date =>
  expiresAt !== null && expiresAt < now.toISOString() ? new Date(expiresAt) : now;
