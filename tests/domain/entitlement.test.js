import { hasFullAccess, NEVER_VERIFIED, paidUpTo, periodEnd } from '@/domain/entitlement';

import { NOW } from '../support/data';

const on = (date) => `2027-01-0${date}T10:00:00.000Z`;

test.each([
  ['nothing', { fullAccess: false }, false],
  ['lifetime', {}, true],
  ['a plan that ends tomorrow', { expiresAt: on(7) }, true],
  ['a plan that ends now', { expiresAt: on(6) }, false],
  ['a plan that was set to renew', { expiresAt: on(3), willRenew: true }, true],
  ['an estimated end', { expiresAt: on(3), expiryIsEstimate: true }, true],
  ['a grace period', { expiresAt: on(3), lastVerifiedAt: on(4) }, true],
  ['an answer from before the end', { expiresAt: on(3), lastVerifiedAt: on(2) }, false],
  ['an answer under a wrong clock', { expiresAt: on(3), lastVerifiedAt: on(9) }, false],
])('without the store, %s', (_, cached, has) =>
  expect(hasFullAccess({ ...NEVER_VERIFIED, fullAccess: true, ...cached }, NOW)).toBe(has),
);

test('a plan is paid up to now, or to its end if that has passed', () =>
  expect([null, on(9), on(3)].map((expiresAt) => paidUpTo({ expiresAt }, NOW).toJSON())).toEqual([
    on(6),
    on(6),
    on(3),
  ]));

test('periods are weeks or years', () =>
  expect(['weekly', 'yearly'].map((plan) => periodEnd(plan, NOW, 2).toJSON().slice(0, 10))).toEqual([
    '2027-01-20',
    '2029-01-06',
  ]));
