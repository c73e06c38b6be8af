import { Linking } from 'react-native';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { FREE } from '@/domain/access';
import { dayOf } from '@/domain/day';
import { inZone } from '@/domain/zone';
import { useTracker, useAppState } from '@/hooks/useTracker';

interface Plan {
  isFull: boolean;
  isSubscription: boolean;
  /** One sentence on what the plan gives, or when it ends. */
  status: string;
  /** Opens the store's page for the subscription, where there is one. */
  manage?(): void;
}

export function usePlan(): Plan {
  const t = useTranslate();
  const format = useFormat();
  const { manageUrl } = useTracker().platform.billing;
  const isFull = useAppState((state) => state.access.full);
  const today = useAppState((state) => state.today);
  const { productId, expiresAt, willRenew, expiryIsEstimate, hasSubscription } = useAppState(
    (state) => state.entitlement,
  );
  if (!isFull) {
    return {
      isFull,
      isSubscription: false,
      status: t('plan.freeBody', { accounts: FREE.activeAccounts, snapshots: FREE.visibleSnapshots }),
    };
  }
  const manage =
    manageUrl === null || (productId === 'lifetime' && !hasSubscription)
      ? undefined
      : () => void Linking.openURL(manageUrl);
  if (productId === null || expiresAt === null) {
    return { isFull, isSubscription: false, status: t('plan.lifetime'), manage };
  }
  const end = dayOf(inZone(expiresAt, format.locale.zone));
  const wording = `plan.${willRenew ? 'renews' : 'expires'}${expiryIsEstimate ? 'About' : ''}` as const;
  return {
    isFull,
    isSubscription: true,
    status: t(end < today ? 'plan.awaitingRenewal' : wording, {
      plan: t(`paywall.products.${productId}`),
      date: format.day(end),
    }),
    manage,
  };
}
