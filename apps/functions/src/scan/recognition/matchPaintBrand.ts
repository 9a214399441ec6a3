import {
  createNameKey,
  listSpellings,
  PAINT_BRANDS,
  tokenizeText,
  type PaintBrand,
  type PaintLine,
} from '@shelfwyrm/logic';
import type { TextLine } from '../../vision/readTextLines';
import { measureAgreement } from './alignText';
import { listPhrases, matchPhrase, type Phrase, type PhraseMatch } from './phrases';
import { getMaxTextSize } from './textBlocks';

const MAX_TERM_WORD_COUNT = 3;
/** A line with more words is a sentence, where a brand's name can be an ordinary word. */
const MAX_SPLIT_WORD_COUNT = 7;
const CLEAR_SIMILARITY = 0.7;
const PARTIAL_SIMILARITY = 0.42;
/** Six characters of a seven-character name. A weaker match occurs by chance in unrelated text. */
const DISTINCTIVE_SCORE = 4.6;
const MIN_PARTIAL_SCORE = 3;
const MIN_LOGO_SIZE_RATIO = 0.7;
const MIN_LOGO_COVERAGE = 0.25;
const MIN_LOGO_AGREEMENT = 0.55;

export interface BrandMatch {
  brand: PaintBrand;
  /** `false` for a fragment or a short name, which needs other evidence. */
  isClear: boolean;
  line: PaintLine | undefined;
  /** The text that names the brand or one of its lines. */
  terms: string[];
}

/** Lists the phrases of `lines` and the runs of words within each line. */
export function listTermPhrases(lines: TextLine[]): Phrase[] {
  const wordRuns = lines.flatMap((line) => {
    const words = tokenizeText(line.text);
    if (words.length < 2 || words.length > MAX_SPLIT_WORD_COUNT) return [];
    return words.flatMap((_, start) =>
      words.slice(start, start + MAX_TERM_WORD_COUNT).map((_, offset) => ({
        lines: [line],
        key: words.slice(start, start + offset + 1).join(''),
      })),
    );
  });
  return [...listPhrases(lines), ...wordRuns];
}

function matchTerms(
  terms: readonly string[],
  phrases: Phrase[],
  minSimilarity: number,
): PhraseMatch | undefined {
  return selectBestMatch(
    terms
      .flatMap((term) => matchPhrase(term, phrases) ?? [])
      .filter(
        ({ score, similarity }) =>
          similarity === 1 || (similarity >= minSimilarity && score >= MIN_PARTIAL_SCORE),
      ),
  );
}

function selectBestMatch(matches: (PhraseMatch | undefined)[]): PhraseMatch | undefined {
  return matches.toSorted((first, second) => weighMatch(second) - weighMatch(first))[0];
}

function weighMatch(match: PhraseMatch | undefined): number {
  return match ? match.score * match.similarity ** 2 : 0;
}

function isDistinctive(match: PhraseMatch | undefined): boolean {
  return match !== undefined && match.score * match.similarity >= DISTINCTIVE_SCORE;
}

export function hasTerm(term: string, phrases: Phrase[]): boolean {
  return matchTerms([term], phrases, CLEAR_SIMILARITY) !== undefined;
}

/** Returns the lines of `brand` on the label: the most specific first, then the largest. */
function matchLines(brand: PaintBrand, phrases: Phrase[]): PaintLine[] {
  const matches = brand.lines.flatMap((line) => {
    const baseLine = brand.lines.find(({ name }) => line.name.startsWith(`${name} `));
    // "Warpaints" alone must not pass as a truncated "Warpaints Air".
    const minSimilarity =
      baseLine && !hasTerm(line.name.slice(baseLine.name.length), phrases) ? 0.85 : 0.6;
    const match = matchTerms(listSpellings(line), phrases, minSimilarity);
    if (!match) return [];
    return {
      line,
      isSpecific: baseLine !== undefined,
      weight: weighMatch(match) * getMaxTextSize(match.phrase.lines),
    };
  });
  return matches
    .sort(
      (first, second) =>
        Number(second.isSpecific) - Number(first.isSpecific) || second.weight - first.weight,
    )
    .map(({ line }) => line);
}

/** The largest text of a label is usually the logo, of which a round bottle shows only a part. */
function matchLogoFragment(phrases: Phrase[]): PaintBrand | undefined {
  const lines = [...new Set(phrases.flatMap((phrase) => phrase.lines))];
  const minSize = MIN_LOGO_SIZE_RATIO * getMaxTextSize(lines);
  const keys = lines
    .filter((line) => getMaxTextSize([line]) >= minSize)
    .map(({ text }) => createNameKey(text));
  return PAINT_BRANDS.find(({ name }) => {
    const brandKey = createNameKey(name);
    return keys.some(
      (key) =>
        key.length >= MIN_LOGO_COVERAGE * brandKey.length &&
        (key.length > 2 || brandKey.length <= 2) &&
        measureAgreement(brandKey, key) >= MIN_LOGO_AGREEMENT,
    );
  });
}

/** Finds the paint brand whose name, trademarks and code format best fit `phrases`. */
export function matchPaintBrand(phrases: Phrase[], labelText: string): BrandMatch | undefined {
  const [bestMatch] = PAINT_BRANDS.map((brand) => {
    // A part of an alias is no evidence: "Warhammer" is on far more boxes than paints.
    const nameMatch = selectBestMatch([
      matchTerms([brand.name], phrases, PARTIAL_SIMILARITY),
      matchTerms(brand.aliases, phrases, CLEAR_SIMILARITY),
    ]);
    const trademarkMatch = matchTerms(brand.trademarks ?? [], phrases, CLEAR_SIMILARITY);
    const hasCode = nameMatch !== undefined && (brand.codePattern?.test(labelText) ?? false);
    return {
      brand,
      weight:
        2 * weighMatch(nameMatch) + weighMatch(trademarkMatch) + (hasCode ? DISTINCTIVE_SCORE : 0),
      isClear: isDistinctive(nameMatch) || isDistinctive(trademarkMatch) || hasCode,
    };
  }).sort((first, second) => second.weight - first.weight);
  const brand = bestMatch?.weight ? bestMatch.brand : matchLogoFragment(phrases);
  if (!brand) return undefined;

  const isClear = bestMatch?.isClear ?? false;
  const lines = matchLines(brand, phrases);
  return {
    brand,
    isClear,
    line: brand.lines.length === 1 ? brand.lines[0] : lines[0],
    terms: [...[brand, ...lines.slice(0, 1)].flatMap(listSpellings), ...(brand.trademarks ?? [])],
  };
}
