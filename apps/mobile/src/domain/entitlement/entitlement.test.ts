import { applyStoreEntitlement, FREE_ENTITLEMENT, getDaysUntilFreeChange } from './entitlement';

const NOW = new Date('2027-01-10T12:00:00Z');
const LIFETIME = { ...FREE_ENTITLEMENT, tier: 'pro', plan: 'lifetime' };
const CURRENT = { ...LIFETIME, plan: 'annual', expiresAt: '2027-06-01T00:00:00Z' };
const EXPIRED = { ...CURRENT, expiresAt: '2027-01-01T00:00:00Z' };

describe('applyStoreEntitlement', () => {
  it.each([
    ['keeps lifetime when the store lists nothing', LIFETIME, { status: 'inactive' }, 'pro'],
    ['ends lifetime on its refund', LIFETIME, { status: 'revoked', plan: 'lifetime' }, 'free'],
    ['keeps lifetime on another refund', LIFETIME, { status: 'revoked', plan: 'weekly' }, 'pro'],
    ['keeps a subscription that has not expired', CURRENT, { status: 'inactive' }, 'pro'],
    ['keeps an expired subscription while offline', EXPIRED, { status: 'unknown' }, 'pro'],
    ['ends an expired subscription once confirmed', EXPIRED, { status: 'inactive' }, 'free'],
    ['ends a subscription on its refund', CURRENT, { status: 'revoked', plan: 'annual' }, 'free'],
    ['keeps a subscription in its grace period', EXPIRED, { ...EXPIRED, status: 'active' }, 'pro'],
  ])('%s', (_name, cached, report, expectedTier) => {
    expect(applyStoreEntitlement(cached, report, NOW).tier).toBe(expectedTier);
  });

  it('does not replace lifetime with a subscription', () => {
    const report = { ...CURRENT, status: 'active' };
    expect(applyStoreEntitlement(LIFETIME, report, NOW).plan).toBe('lifetime');
  });
});

describe('getDaysUntilFreeChange', () => {
  it.each([
    [null, 0],
    ['2027-01-08T12:00:00Z', 5],
    ['2027-01-03T12:00:01Z', 1],
    ['2027-01-03T12:00:00Z', 0],
    ['2028-01-01T00:00:00Z', 7],
  ])('for a choice made at %s returns %i', (freeChosenAt, expectedDayCount) => {
    const entitlement = { ...FREE_ENTITLEMENT, freeChosenAt };
    expect(getDaysUntilFreeChange(entitlement, NOW)).toBe(expectedDayCount);
  });
});
