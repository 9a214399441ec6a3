import { expect, it } from 'vitest';
import { advanceModel, resizeStageCounts, revertModel } from '../src';

const createCounts = (unassembled, assembled, primed, painted) => ({
  unassembled,
  assembled,
  primed,
  painted,
});
const COUNTS = createCounts(5, 0, 5, 10);

it('advances a model from the nearest earlier stage that has one', () => {
  expect(advanceModel(COUNTS, 'painted')).toEqual(createCounts(5, 0, 4, 11));
  expect(advanceModel(COUNTS, 'primed')).toEqual(createCounts(4, 0, 6, 10));
  expect(advanceModel(createCounts(0, 0, 0, 3), 'painted')).toBeNull();
});

it('reverts a model by one stage', () => {
  expect(revertModel(COUNTS, 'primed')).toEqual(createCounts(5, 1, 4, 10));
  expect(revertModel(COUNTS, 'assembled')).toBeNull();
  expect(revertModel(COUNTS, 'unassembled')).toBeNull();
});

it('resizes the counts to a new quantity', () => {
  expect(resizeStageCounts(COUNTS, 12)).toEqual(createCounts(0, 0, 2, 10));
  expect(resizeStageCounts(COUNTS, 22)).toEqual(createCounts(7, 0, 5, 10));
});
