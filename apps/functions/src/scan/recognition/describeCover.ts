import type { Category, ProductFields, ScanResult } from '@shelfwyrm/types';
import type { Bitmap } from '../../vision/bitmap';
import { findContentArea } from '../../vision/findContentArea';
import { countUnknownLetters } from './correctSpelling';
import type { CoverLabel } from './coverLabel';
import { CONFIDENCE, createResult, mergeResults } from './scanResults';
import { getMaxTextSize, type TextBlock } from './textBlocks';

/** Width over height. Letter and A4 pages are below it; most game boxes are square or wider. */
const MAX_BOOK_ASPECT_RATIO = 0.83;
/** Text that is smaller than this fraction of a system's logo is a tagline. */
const MIN_TITLE_TO_LOGO_RATIO = 0.4;
const MIN_PROMINENCE_RATIO = 1.3;
/** A shorter unknown word is usually a misreading. */
const MIN_PROPER_NAME_LENGTH = 4;
/** Excludes fragments, prices, codes and sentences. */
const RELIABLE_TITLE_PATTERN = /^[\p{L} '&:-]{6,40}( \d+)?$/u;
/** The OCR confidence that a title needs, by whether the lexicon confirms its spelling. */
const RELIABLE_CONFIDENCE = { knownWords: 0.88, unknownWords: 0.95 };

/** A roleplaying game's core book has the system's logo as its only display type. */
function isCoreBook({ systemMatch, category, faction, titleLines }: CoverLabel): boolean {
  return (
    systemMatch?.similarity === 1 &&
    systemMatch.term.category === 'book' &&
    category === 'book' &&
    !faction &&
    getMaxTextSize(systemMatch.phrase.lines) >= MIN_PROMINENCE_RATIO * getMaxTextSize(titleLines)
  );
}

/** Names a product that the catalog lacks. `blocks` are the title candidates, best first. */
export function describeUnlistedTitle(
  label: CoverLabel,
  blocks: TextBlock[],
  lexicon: ReadonlySet<string>,
): ScanResult {
  const { seriesName, faction, systemMatch } = label;
  if (seriesName && faction)
    return createResult({ name: `${seriesName}: ${faction.name}` }, CONFIDENCE.strong);

  const minSize = MIN_TITLE_TO_LOGO_RATIO * getMaxTextSize(systemMatch?.phrase.lines ?? []);
  const [block, nextBlock] = blocks.filter(
    ({ lines }) => label.category === 'miniature' || getMaxTextSize(lines) >= minSize,
  );
  if (!block)
    return createResult(
      { name: faction?.name ?? systemMatch?.term.name },
      isCoreBook(label) ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    );

  const unknownCount = countUnknownLetters(block.text, lexicon);
  const isSpellingKnown = unknownCount === 0;
  // Large text alone could be a sign or any package, so the cover must also name a kind of product.
  const isReliable =
    label.category !== undefined &&
    (isSpellingKnown || unknownCount >= MIN_PROPER_NAME_LENGTH) &&
    block.confidence >= RELIABLE_CONFIDENCE[isSpellingKnown ? 'knownWords' : 'unknownWords'] &&
    block.prominence >= MIN_PROMINENCE_RATIO * (nextBlock?.prominence ?? 0) &&
    RELIABLE_TITLE_PATTERN.test(block.text);
  return createResult(
    { name: seriesName && isReliable ? `${seriesName}: ${block.text}` : block.text },
    isReliable ? CONFIDENCE.likely : CONFIDENCE.uncertain * block.confidence ** 4,
  );
}

export function guessCategory(bitmap: Bitmap): Category {
  const { width, height } = findContentArea(bitmap);
  return width / height < MAX_BOOK_ASPECT_RATIO ? 'book' : 'board_game';
}

function describeCompany(category: Category, name: string | undefined): Partial<ProductFields> {
  return category === 'book' || category === 'board_game' ? { publisher: name } : { brand: name };
}

/** Surrounds `identity` with the values that the vocabulary implies and those that are printed. */
export function describeCover(
  label: CoverLabel,
  category: Category,
  identity: ScanResult,
): ScanResult {
  const { company, edition, productCode } = label;
  const { system, systemMatch, faction }: Partial<CoverLabel> =
    category === 'book' || category === 'miniature' ? label : {};
  return mergeResults(
    createResult({ category }, CONFIDENCE.guess),
    createResult(
      { system: system?.name, ...describeCompany(category, system?.companyName) },
      CONFIDENCE.uncertain,
    ),
    identity,
    createResult(
      {
        ...describeCompany(category, company?.name),
        ...(category === (label.statedCategory ?? system?.category) && { category }),
        system: systemMatch?.term.name,
        faction: faction?.name,
        edition,
        productCode,
      },
      CONFIDENCE.strong,
    ),
  );
}
