import { describe, expect, it } from 'vitest';
import { US_STATE_NAMES } from '@/features/marketplace/usStates';
import { assertValidUsAddress } from '../../src/shipping/addresses';
import { loadUsZipCodes } from '../../src/shipping/zipCodes';
import { ADDRESS } from './fixtures';

describe('assertValidUsAddress', () => {
  it.each([
    ['10118-0110', 'NY'],
    ['00901', 'PR'],
    ['96799', 'AS'],
    ['96960', 'MH'],
    ['34002', 'AA'],
    ['09012', 'AE'],
    ['96601', 'AP'],
  ])('accepts %s in %s', async (zip, state) => {
    await expect(assertValidUsAddress({ ...ADDRESS, zip, state })).resolves.toBeUndefined();
  });

  it.each([
    { state: 'NJ' },
    { country: 'CA' },
    { zip: '00000' },
    { zip: '101180' },
    { zip: 'M5V', state: 'Ontario' },
  ])('rejects %o', async (overrides) => {
    await expect(assertValidUsAddress({ ...ADDRESS, ...overrides })).rejects.toMatchObject({
      code: 'address_invalid',
    });
  });

  it('uses the same state codes as the address form', () => {
    const stateCodes = [...loadUsZipCodes().values()].map(({ state }) => state);
    expect(new Set(stateCodes)).toEqual(new Set(Object.keys(US_STATE_NAMES)));
  });
});
