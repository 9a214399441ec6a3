import { createNameKey } from '@shelfwyrm/logic';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogEntry } from '../../catalog/catalogEntry';
import type { TextLine } from '../../vision/readTextLines';
import { listPhrases, matchPhrase, type PhraseMatch } from './phrases';
import { CONFIDENCE, createResult, type Hypothesis, mergeResults } from './scanResults';
import { getMaxTextSize, LEGIBLE_CONFIDENCE, listTextBlocks } from './textBlocks';

const CANDIDATE_LIMIT = 80;
const MIN_CANDIDATE_SIMILARITY = 0.5;
/** Below this score only an exact reading counts: noise resembles some short title. */
const MIN_INEXACT_SCORE = 4;
const MIN_ACCEPTED_SIMILARITY = 0.7;
const CLOSE_SIMILARITY = 0.9;
const MIN_RELATIVE_SIZE = 0.7;
/** Share of the most prominent text's length that a match must be worth. */
const MIN_TITLE_COVERAGE = 0.7;
const FULL_TITLE_COVERAGE = 0.9;
/** Almost any word is the title of some game, so a short title counts only for a well-known one. */
const DISTINCTIVE_TITLE_SCORE = 12;
const WELL_KNOWN_POPULARITY = 3_000;

interface TitleCandidate extends PhraseMatch {
  entry: CatalogEntry;
  /** `score`, reduced for text that is smaller than the most prominent text. */
  weight: number;
}

function rankTitles(catalog: Catalog, lines: TextLine[], titleSize: number): TitleCandidate[] {
  const phrases = listPhrases(lines);
  return catalog
    .findByName(
      phrases.map((phrase) => phrase.key),
      { limit: CANDIDATE_LIMIT, filter: (entry) => entry.fields.category !== 'paint' },
    )
    .flatMap((entry) => {
      const match = matchPhrase(entry.fields.name, phrases);
      if (
        !match ||
        match.similarity < (match.score < MIN_INEXACT_SCORE ? 1 : MIN_CANDIDATE_SIMILARITY)
      )
        return [];
      const relativeSize = Math.min(1, getMaxTextSize(match.phrase.lines) / titleSize);
      return { ...match, entry, weight: match.score * relativeSize };
    })
    .sort(
      (first, second) =>
        second.weight - first.weight || second.entry.popularity - first.entry.popularity,
    );
}

/** Reads `lines` as a box or a cover: a catalog title in large type, or else the largest text. */
export function identifyTitle(catalog: Catalog, lines: TextLine[]): Hypothesis | undefined {
  const [titleBlock] = listTextBlocks(lines);
  if (!titleBlock) return undefined;
  const rankedTitles = rankTitles(catalog, lines, getMaxTextSize(titleBlock.lines));
  const candidates = rankedTitles.map(({ entry }) => entry);
  const titleLength = createNameKey(titleBlock.text).length;
  const minSimilarity =
    titleBlock.confidence >= LEGIBLE_CONFIDENCE ? CLOSE_SIMILARITY : MIN_ACCEPTED_SIMILARITY;
  const match = rankedTitles.find(
    ({ similarity, weight }) =>
      similarity >= minSimilarity && weight >= MIN_TITLE_COVERAGE * titleLength,
  );
  if (!match) {
    return {
      result: createResult(
        { name: titleBlock.text },
        CONFIDENCE.uncertain * titleBlock.confidence ** 4,
      ),
      candidates,
    };
  }

  const { fields, popularity } = match.entry;
  const isIdentified =
    match.similarity >= CLOSE_SIMILARITY &&
    match.weight >= MIN_RELATIVE_SIZE * match.score &&
    match.weight >= FULL_TITLE_COVERAGE * titleLength &&
    (match.score >= DISTINCTIVE_TITLE_SCORE || popularity >= WELL_KNOWN_POPULARITY);
  // The name of a game system is on the cover of each of its products.
  const isSystemName = catalog.entries.some((entry) => entry.fields.system === fields.name);
  const nameConfidence = isIdentified && !isSystemName ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  const hasHomonym = rankedTitles.some(
    ({ entry, weight }) => weight === match.weight && entry !== match.entry,
  );
  const result = mergeResults(
    createResult(fields, hasHomonym ? CONFIDENCE.uncertain : nameConfidence),
    createResult({ name: fields.name }, nameConfidence),
  );
  return { result, candidates };
}
