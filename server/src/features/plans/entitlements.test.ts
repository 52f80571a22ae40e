import { hasPlan, PAID_PLANS } from '@wind-band/contract/plans';
import fc from 'fast-check';
import { selectSubscription } from './entitlements';

const NOW = new Date('2027-04-01T00:00:00Z');

test.each([
  ['concertmaster', '2027-04-01T00:00:01Z', 'partLeader', true],
  ['concertmaster', '2027-04-01T00:00:00Z', 'partLeader', false],
  ['concertmaster', '2020-01-01T00:00:00Z', 'free', true],
  ['concertmaster', null, 'concertmaster', true],
  ['partLeader', null, 'concertmaster', false],
])('plan=%s with planExpiresAt=%s includes %s: %s', (plan, planExpiresAt, minPlan, expected) => {
  expect(hasPlan({ plan, planExpiresAt }, minPlan, NOW)).toBe(expected);
});

test('the selected subscription includes a plan exactly when some entitlement does', () => {
  const plans = fc.constantFrom(...PAID_PLANS);
  const expiries = fc.constantFrom(null, '2027-03-01T00:00:00Z', NOW.toISOString(), '2027-05-01T00:00:00Z');
  const entitlementLists = fc.array(fc.record({ plan: plans, expiresAt: expiries, willRenew: fc.boolean() }));

  fc.assert(
    fc.property(entitlementLists, plans, (entitlements, minPlan) => {
      const expected = entitlements.some(({ plan, expiresAt }) =>
        hasPlan({ plan, planExpiresAt: expiresAt }, minPlan, NOW),
      );
      expect(hasPlan(selectSubscription(entitlements, NOW), minPlan, NOW)).toBe(expected);
    }),
    { seed: 1 },
  );
});
