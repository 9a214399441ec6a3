import { describe, expect, it } from 'vitest';
import { loadUsZipCodes } from '../../src/shipping/zipCodes';
import { calculateZone } from '../../src/shipping/zones';

describe('calculateZone', () => {
  it.each([
    ['10001', '10018', 1],
    ['10001', '19103', 2],
    ['10001', '02108', 3],
    ['10001', '60601', 5],
    ['30303', '80202', 6],
    ['10001', '90210', 8],
    ['10001-1234', '60601-0001', 5],
  ])('matches the USPS chart from %s to %s', (originZip, destinationZip, expectedZone) => {
    expect(calculateZone(originZip, destinationZip)).toBe(expectedZone);
  });

  it.each(['96939', '96940', '96944', '96960', '96970-0001'])(
    'assigns zone 9 to and from %s',
    (zip) => {
      expect([calculateZone('10001', zip), calculateZone(zip, '10001')]).toEqual([9, 9]);
    },
  );

  it.each([
    ['00901', 7],
    ['96799', 8],
    ['96910', 8],
    ['96950', 8],
  ])('uses distance for the territory ZIP %s', (zip, expectedZone) => {
    expect(calculateZone('10001', zip)).toBe(expectedZone);
  });

  it.each([
    ['09012', '10001'],
    ['34002', '33101'],
    ['96201', '94010'],
    ['96601', '94010'],
  ])('locates the military ZIP %s at its gateway %s', (zip, gatewayZip) => {
    expect(calculateZone(gatewayZip, zip)).toBe(1);
  });

  it('excludes a row with an incorrect longitude from the centroid of prefix 102', () => {
    expect(calculateZone('10001', '10280')).toBe(1);
  });

  it('assigns a zone to every US ZIP', () => {
    const zips = [...loadUsZipCodes().keys()];
    const zones = new Set(zips.map((zip) => calculateZone('60601', zip)));
    expect(zips.length).toBeGreaterThan(42_000);
    expect(zones).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9]));
  });

  it.each(['', '100', '100011', '00000', 'M5V 2T6'])('rejects the ZIP "%s"', (zip) => {
    expect(() => calculateZone('10001', zip)).toThrow(`zip=${zip}`);
    expect(() => calculateZone(zip, '96940')).toThrow(`zip=${zip}`);
  });
});
