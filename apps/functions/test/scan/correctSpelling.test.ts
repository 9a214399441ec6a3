import { expect, it } from 'vitest';
import { correctSpelling } from '../../src/scan/recognition/correctSpelling';
import { collapsePath, getGreedyPath } from '../../src/vision/ocr/decodeText';

const lexicon = new Set(['red', 'sun']);

it.each([
  ['a misread letter', 'R|E|OD', 'RED'],
  ['a missing space', 'R|E|D|D |S|U|N', 'RED SUN'],
  ['a word without a known alternative', 'R|E|XK', 'REX'],
  ['a digit', '5S|U|N', '5UN'],
  ['a split that leaves a fragment', 'R|E|D|D |O', 'REDO'],
])('decodes %s: %s as %s', (_, stepList, expectedText) => {
  const steps = stepList.split('|').map((characters) => [...characters]);
  const line = { text: collapsePath(getGreedyPath(steps)), steps, confidence: 0.9, box: undefined };
  expect(correctSpelling(line, lexicon).text).toBe(expectedText);
});
