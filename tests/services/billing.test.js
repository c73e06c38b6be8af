import { hasFullAccess, OWNS_NOTHING } from '@/domain/entitlement';
import { createSandboxBilling, SANDBOX_KEY } from '@/services/billing/sandboxBilling';
import { sandboxStorage } from '@/services/billing/sandboxStorage';
import { createStoreBilling } from '@/services/billing/storeBilling';

import { NOW } from '../support/data';
import { appStore, nativeStore, purchaseOf } from '../support/native/store';

const billing = createStoreBilling(nativeStore, () => NOW);

function answerFor(...purchases) {
  appStore.purchases = purchases;
  return billing.getEntitlement();
}

const holdsAt = (answer, instant) =>
  hasFullAccess({ ...answer, lastVerifiedAt: NOW.toISOString() }, new Date(instant));

describe('the real store', () => {
  test('offers the three plans in order, at the store’s prices', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: 'weekly', price: '2,99 €' },
      { id: 'yearly', price: '3,99 €' },
      { id: 'lifetime', price: '1,99 €' },
    ]);
  });

  test('with no products counts as unavailable', async () => {
    const empty = createStoreBilling({ ...nativeStore, getProducts: async () => [] }, () => NOW);
    await expect(empty.getProducts()).rejects.toThrow('no products');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['an error', 'failed'],
  ])('neither grants nor acknowledges a purchase that ends as %s', async (result, outcome) => {
    appStore.result = result === 'an error' ? new Error('Declined') : result;
    expect(await billing.purchase('yearly')).toBe(outcome);
    expect(await billing.getEntitlement()).toEqual(OWNS_NOTHING);
    expect(await billing.restore()).toEqual([]);
    expect(appStore.purchases.filter(({ finished }) => finished)).toEqual([]);
  });

  test('takes "already owned" as a purchase', async () => {
    appStore.result = 'alreadyOwned';
    expect(await billing.purchase('lifetime')).toBe('purchased');
  });

  test('finishes a renewal that ended while the app was closed, so that the plan can be bought again', async () => {
    const ended = () => purchaseOf('weekly', { state: 'ended', token: 'old' });
    expect(await answerFor(ended())).toEqual(OWNS_NOTHING);
    expect(appStore.purchases).toMatchObject([{ finished: true }]);
    appStore.purchases = [ended()];
    await billing.purchase('weekly');
    expect(await billing.getEntitlement()).toMatchObject({ fullAccess: true, productId: 'weekly' });
  });

  test('grants nothing for a product that it does not know', async () => {
    expect(await answerFor(purchaseOf('monthly'))).toEqual(OWNS_NOTHING);
  });

  test('counts the plan that lasts longest, and restores them all', async () => {
    const [weekly, yearly, lifetime] = ['weekly', 'yearly', 'lifetime'].map((plan) =>
      purchaseOf(plan, { purchasedAtMs: NOW.getTime() }),
    );
    expect((await answerFor(weekly, yearly)).productId).toBe('yearly');
    expect(await answerFor(weekly, lifetime, yearly)).toMatchObject({
      productId: 'lifetime',
      expiresAt: null,
    });
    expect(await billing.restore()).toEqual(['lifetime', 'yearly', 'weekly']);
  });

  test('grants while an acknowledgement fails, and tries it again at the next check', async () => {
    const purchase = purchaseOf('lifetime');
    appStore.finishFails = true;
    expect((await answerFor(purchase)).fullAccess).toBe(true);
    expect(purchase.finished).toBe(false);
    appStore.finishFails = false;
    await billing.getEntitlement();
    expect(purchase.finished).toBe(true);
  });

  test('grants while an acknowledgement never returns', async () => {
    const slow = createStoreBilling(
      { ...nativeStore, finish: () => new Promise(() => undefined) },
      () => NOW,
    );
    appStore.purchases = [purchaseOf('lifetime')];
    expect((await slow.getEntitlement()).fullAccess).toBe(true);
  });

  test('never reads an error as owning nothing', async () => {
    appStore.state = 'down';
    expect(await billing.getEntitlement()).toBe('couldNotCheck');
    await expect(billing.restore()).rejects.toThrow('cannot be reached');
  });

  test('is unavailable, and grants nothing, in a build without the module', async () => {
    const none = createStoreBilling(null, () => NOW);
    await expect(none.getProducts()).rejects.toThrow('no store');
    await expect(none.restore()).rejects.toThrow('no store');
    expect(await none.purchase('lifetime')).toBe('failed');
    expect(await none.getEntitlement()).toBe('couldNotCheck');
    expect(none).toMatchObject({ isSandbox: false, manageUrl: null });
    expect(none.onChange(jest.fn())).not.toThrow();
  });
});

describe('an answer, with no store to ask again', () => {
  const END = '2027-01-10T10:00:00.000Z';
  const expiresAtMs = Date.parse(END);

  test('ends at the expiry of a cancelled subscription', async () => {
    const answer = await answerFor(purchaseOf('weekly', { expiresAtMs, willRenew: false }));
    expect(answer).toMatchObject({ expiresAt: END, expiryIsEstimate: false });
    expect([holdsAt(answer, expiresAtMs - 1), holdsAt(answer, expiresAtMs)]).toEqual([true, false]);
  });

  test.each([
    ['lifetime', purchaseOf('lifetime')],
    ['a subscription set to renew', purchaseOf('weekly', { expiresAtMs })],
    ['a grace period', purchaseOf('weekly', { expiresAtMs: NOW.getTime() - 1, willRenew: false })],
  ])('holds for %s', async (_, purchase) => {
    expect(holdsAt(await answerFor(purchase), '2030-01-01')).toBe(true);
  });

  test.each([
    ['weekly', '2026-12-06T10:00Z', END],
    ['yearly', '2024-02-29T10:00Z', '2027-02-28T10:00:00.000Z'],
  ])('estimates the end of Google’s %s plan, and never revokes on that', async (plan, bought, expiresAt) => {
    const answer = await answerFor(purchaseOf(plan, { purchasedAtMs: Date.parse(bought), willRenew: false }));
    expect(answer).toMatchObject({ expiresAt, expiryIsEstimate: true });
    expect(holdsAt(answer, '2030-01-01')).toBe(true);
  });
});

describe('the sandbox store', () => {
  const sandboxAt = (instant) => createSandboxBilling(sandboxStorage, () => new Date(instant));

  test('remembers a purchase until it expires', async () => {
    expect(await sandboxAt(NOW).purchase('weekly')).toBe('purchased');
    expect(await sandboxAt('2027-01-13T09:59Z').getEntitlement()).toMatchObject({ productId: 'weekly' });
    expect(await sandboxAt('2027-01-13T10:00Z').getEntitlement()).toEqual(OWNS_NOTHING);
  });

  test.each(['cancelled', 'failed', 'pending'])('grants nothing when told to end as %s', async (outcome) => {
    sandboxStorage.setItem(SANDBOX_KEY, JSON.stringify({ outcome }));
    expect(await sandboxAt(NOW).purchase('lifetime')).toBe(outcome);
    expect(await sandboxAt(NOW).getEntitlement()).toEqual(OWNS_NOTHING);
  });

  test('restores what is owned, or else a yearly plan', async () => {
    expect(await sandboxAt(NOW).restore()).toEqual(['yearly']);
    await sandboxAt(NOW).purchase('lifetime');
    expect(await sandboxAt(NOW).restore()).toEqual(['lifetime']);
  });
});
