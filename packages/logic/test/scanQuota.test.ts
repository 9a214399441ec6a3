import { expect, it } from 'vitest';
import { calculateScanQuota, getQuotaResetAt, getUsageMonth } from '../src';

const NOW = Date.UTC(2026, 11, 31, 23, 59);

it.each([
  [{}, 0, 15, 'free'],
  [{ packScans: 5 }, 14, 6, 'free'],
  [{ packScans: 5 }, 15, 5, 'pack'],
  [{}, 99, 0, null],
  [{ isPremium: true, premiumUntil: NOW + 1 }, 15, 0, 'premium'],
  [{ isPremium: true, premiumUntil: NOW }, 15, 0, null],
])(
  'gives %j with %i used scans a remaining count of %i from %s',
  (fields, used, remainingScanCount, chargeSource) => {
    const entitlements = { isPremium: false, premiumUntil: null, packScans: 0, ...fields };
    expect(calculateScanQuota(entitlements, used, NOW)).toMatchObject({
      remainingScanCount,
      chargeSource,
    });
  },
);

it('changes month at midnight UTC', () => {
  expect(getUsageMonth(NOW)).toBe('2026-12');
  expect(getQuotaResetAt(NOW)).toBe(NOW + 60_000);
  expect(getUsageMonth(NOW + 60_000)).toBe('2027-01');
});
