import { createNameKey } from '@shelfwyrm/logic';
import type { Category, ProductFieldName, ScanResult } from '@shelfwyrm/types';
import type { Catalog } from '../../catalog/catalog';
import type { Bitmap } from '../../vision/bitmap';
import { measureCoverage } from '../../vision/ocr/textBox';
import type { TextLine } from '../../vision/readTextLines';
import { countUnknownLetters, getLexicon } from './correctSpelling';
import { readCoverLabel, type CoverLabel } from './coverLabel';
import { isUnlikelyTitle } from './coverPatterns';
import { describeCover, describeUnlistedTitle, guessCategory } from './describeCover';
import { isWellKnown, rankTitles, type TitleCandidate } from './rankTitles';
import { CONFIDENCE, createResult, mergeResults, type Hypothesis } from './scanResults';
import { getMaxTextSize, LEGIBLE_CONFIDENCE, listTextBlocks, type TextBlock } from './textBlocks';

const UNLIKELY_TITLE_PROMINENCE = 0.35;
/** Share of the most prominent text that a catalog title must account for. */
const MIN_TITLE_COVERAGE = 0.75;
/** Alignment score per character read. Legible text that differs spells another title. */
const MIN_AGREEMENT = { legible: 0.85, illegible: 0.55 };
/** Legible text that spells less of a title is a shorter title of its own. */
const MIN_LEGIBLE_SIMILARITY = 0.45;
const CLOSE_SIMILARITY = 0.8;
const NEAR_EXACT_SIMILARITY = 0.88;
/** Below this score only an exact reading counts: noise resembles some short title. */
const MIN_INEXACT_SCORE = 3.3;
/** Almost any word is the title of some game, so a short title counts only for a well-known one. */
const DISTINCTIVE_TITLE_SCORE = 10;
/** A shorter title is one misread letter away from many other words. */
const SHORT_TITLE_SCORE = 5;
const DOUBTFUL_CONFIDENCE = 0.9;
/** Candidates within this weight of the best one are indistinguishable from it. */
const AMBIGUITY_MARGIN = 0.5;
const DETAIL_FIELD_NAMES: ProductFieldName[] = [
  'category',
  'brand',
  'publisher',
  'system',
  'faction',
  'edition',
];

function countCharacters(lines: TextLine[]): number {
  return createNameKey(lines.map(({ text }) => text).join('')).length;
}

function listTitleBlocks({ titleLines }: CoverLabel): TextBlock[] {
  return listTextBlocks(titleLines)
    .map((block) =>
      isUnlikelyTitle(block.text)
        ? { ...block, prominence: UNLIKELY_TITLE_PROMINENCE * block.prominence }
        : block,
    )
    .sort((first, second) => second.prominence - first.prominence);
}

function coversBlock({ lines, score }: TitleCandidate, block: TextBlock): boolean {
  const coveredLines = block.lines.filter((line) =>
    lines.some(({ box }) => measureCoverage(line.box, box) > 0.5),
  );
  const minCharacterCount = MIN_TITLE_COVERAGE * countCharacters(block.lines);
  return (
    countCharacters(coveredLines) >= minCharacterCount &&
    score >= MIN_TITLE_COVERAGE * minCharacterCount
  );
}

function isAcceptable(
  candidate: TitleCandidate,
  block: TextBlock | undefined,
  lexicon: ReadonlySet<string>,
): boolean {
  const { lines, score, similarity, hasConflict } = candidate;
  const isFragmentOfWellKnown =
    isWellKnown(candidate) && lines.some(({ text }) => countUnknownLetters(text, lexicon) > 0);
  const isLegible =
    !isFragmentOfWellKnown && lines.every(({ confidence }) => confidence >= LEGIBLE_CONFIDENCE);
  if (
    hasConflict ||
    score / countCharacters(lines) < MIN_AGREEMENT[isLegible ? 'legible' : 'illegible']
  )
    return false;
  if (similarity < 1 && score < MIN_INEXACT_SCORE && !isFragmentOfWellKnown) return false;
  const isPlausible = similarity >= CLOSE_SIMILARITY || isWellKnown(candidate);
  if (isLegible && (!isPlausible || similarity < MIN_LEGIBLE_SIMILARITY)) return false;
  if (!block) return isPlausible;
  // Artwork is sometimes read as large, illegible text.
  const outweighsBlock =
    isPlausible &&
    (isWellKnown(candidate) || score >= DISTINCTIVE_TITLE_SCORE) &&
    block.confidence <
      (similarity >= CLOSE_SIMILARITY ? LEGIBLE_CONFIDENCE : DOUBTFUL_CONFIDENCE) &&
    score > countCharacters(block.lines);
  return outweighsBlock || coversBlock(candidate, block);
}

function describeCandidate(
  best: TitleCandidate,
  candidates: TitleCandidate[],
  label: CoverLabel,
): ScanResult {
  const { fields } = best.entry;
  const rivals = candidates.filter(
    ({ weight }) => Math.abs(best.weight - weight) < AMBIGUITY_MARGIN,
  );
  // The titles of a series differ in a few words, so only an exact reading selects one.
  const isIdentified =
    (best.similarity === 1 || !fields.name.includes(':')) &&
    best.similarity >= (isWellKnown(best) ? CLOSE_SIMILARITY : NEAR_EXACT_SIMILARITY) &&
    (best.score > SHORT_TITLE_SCORE ||
      best.lines.every(({ confidence }) => confidence >= DOUBTFUL_CONFIDENCE)) &&
    rivals.every(
      ({ entry }) =>
        createNameKey(entry.fields.name).endsWith(createNameKey(fields.name)) ||
        best.similarity === 1,
    ) &&
    (best.score >= DISTINCTIVE_TITLE_SCORE ||
      isWellKnown(best) ||
      label.category === fields.category);
  const exactConfidence = best.similarity === 1 ? CONFIDENCE.strong : CONFIDENCE.likely;
  const confidence = isIdentified ? exactConfidence : CONFIDENCE.uncertain;
  return mergeResults(
    createResult({ name: fields.name }, confidence),
    ...DETAIL_FIELD_NAMES.map((fieldName) => {
      // Editions share a title, and a game database often names a translation's publisher.
      const isAmbiguous =
        fieldName === 'edition' ||
        (fieldName === 'publisher' && fields.category === 'board_game' && !best.entry.isStarter) ||
        rivals.some(
          ({ entry }) => (entry.fields[fieldName] ?? fields[fieldName]) !== fields[fieldName],
        );
      return createResult(
        { [fieldName]: fields[fieldName] },
        isAmbiguous ? CONFIDENCE.uncertain : confidence,
      );
    }),
  );
}

/** A book often shares its title with a little-known game. */
function isCoincidence(candidate: TitleCandidate, expectedCategory: Category): boolean {
  return (
    candidate.entry.fields.category === 'board_game' &&
    expectedCategory !== 'board_game' &&
    !isWellKnown(candidate)
  );
}

/** Reads `lines` as a box or a cover: a catalog title in large type, or else the largest text. */
export function identifyTitle(
  catalog: Catalog,
  lines: TextLine[],
  bitmap: Bitmap,
): Hypothesis | undefined {
  const label = readCoverLabel(lines);
  const blocks = listTitleBlocks(label);
  const [block] = blocks;
  const lexicon = getLexicon(catalog);
  const candidates = rankTitles(catalog, label, getMaxTextSize(block?.lines ?? lines));
  const expectedCategory = label.category ?? guessCategory(bitmap);
  const match = candidates.find(
    (candidate) =>
      isAcceptable(candidate, block, lexicon) && !isCoincidence(candidate, expectedCategory),
  );
  if (!match && !block && !label.category) return undefined;

  const identity = match
    ? describeCandidate(match, candidates, label)
    : describeUnlistedTitle(label, blocks, lexicon);
  return {
    result: describeCover(label, match?.entry.fields.category ?? expectedCategory, identity),
    candidates: candidates.map(({ entry }) => entry),
  };
}
