import { createNameKey } from '@shelfwyrm/logic';
import { CONFIDENCE_THRESHOLD, type ProductFieldName, type ScanResult } from '@shelfwyrm/types';
import type { Catalog } from '../../catalog/catalog';
import { formatCapacity } from '../../catalog/catalogEntry';
import type { Bitmap } from '../../vision/bitmap';
import { measureCoverage } from '../../vision/ocr/textBox';
import { alignText, LINE_SEPARATOR } from './alignText';
import { estimatePaintColor } from './estimatePaintColor';
import { type PaintLabel, readPaintLabel } from './paintLabel';
import { type PaintCandidate, rankPaints } from './rankPaints';
import { CONFIDENCE, createResult, type Hypothesis, mergeResults } from './scanResults';
import { listTextBlocks, type TextBlock } from './textBlocks';

/** OCR confidence from which text is taken to be spelled as printed. */
const LEGIBLE_CONFIDENCE = 0.95;
const LEGIBLE_CAPACITY_CONFIDENCE = 0.85;
const CLOSE_SIMILARITY = 0.7;
/** Candidates within this score of the best one are indistinguishable from it. */
const AMBIGUITY_MARGIN = 1.5;
/** Alignment score from which a partly hidden name is still distinctive. */
const DISTINCTIVE_NAME_SCORE = 7;

/** Whether legible text at the matched position spells another name, as "Swamp Green" does for "Green". */
function isContradicted({ entry, nameMatch }: PaintCandidate, blocks: TextBlock[]): boolean {
  const block = blocks.find(({ lines }) =>
    lines.some((line) =>
      nameMatch?.phrase.lines.some(({ box }) => measureCoverage(line.box, box) > 0.6),
    ),
  );
  if (!block || !nameMatch) return false;
  const nameKey = createNameKey(entry.fields.name);
  const blockKey = block.lines.map((line) => createNameKey(line.text)).join(LINE_SEPARATOR);
  if (block.lines.every((line) => nameKey.includes(createNameKey(line.text)))) return false;
  if (nameMatch.similarity === 1 && entry.fields.name.includes(' ')) return false;
  return (
    block.confidence >= LEGIBLE_CONFIDENCE && alignText(nameKey, blockKey) < 0.75 * nameKey.length
  );
}

function isAcceptable(candidate: PaintCandidate, label: PaintLabel, blocks: TextBlock[]): boolean {
  if (candidate.hasCode) return true;
  if (isContradicted(candidate, blocks)) return false;
  const { similarity = 0, score = 0 } = candidate.nameMatch ?? {};
  if (candidate.brandEvidence === 'none') return false;
  if (candidate.hasConflict) return similarity >= CLOSE_SIMILARITY && !label.productCode;
  if (candidate.brandEvidence === 'clear' || candidate.hasLine)
    return similarity === 1 || score >= 3;
  return similarity >= 0.5 && score >= 5;
}

function describeCandidate(best: PaintCandidate, candidates: PaintCandidate[]): ScanResult {
  const { fields } = best.entry;
  const rivals = candidates.filter(({ score }) => Math.abs(best.score - score) < AMBIGUITY_MARGIN);
  const isAmbiguous = (fieldName: ProductFieldName): boolean =>
    rivals.some(({ entry }) => {
      const value = entry.fields[fieldName];
      return value !== null && createNameKey(value) !== createNameKey(fields[fieldName] ?? '');
    });

  const { similarity = 0, score = 0 } = best.nameMatch ?? {};
  const isIdentified =
    (best.hasCode || similarity >= CLOSE_SIMILARITY || score >= DISTINCTIVE_NAME_SCORE) &&
    (similarity === 1 || !isAmbiguous('name'));
  const evidence = Math.min(1, similarity + (best.hasCode ? 0.7 : 0));
  const [lowest, highest] = isIdentified
    ? [CONFIDENCE_THRESHOLD, CONFIDENCE.certain]
    : [CONFIDENCE.guess, CONFIDENCE.uncertain];
  const nameConfidence = lowest + (highest - lowest) * evidence;
  const describeField = (fieldName: ProductFieldName): ScanResult =>
    createResult(
      { [fieldName]: fields[fieldName] },
      Math.min(
        nameConfidence,
        isAmbiguous(fieldName) || best.hasConflict ? CONFIDENCE.uncertain : CONFIDENCE.strong,
      ),
    );

  const fieldNames: ProductFieldName[] = best.hasConflict
    ? ['colorHex']
    : ['colorHex', 'line', 'capacity', 'productCode'];
  return mergeResults(
    createResult(
      { category: 'paint', name: fields.name, brand: fields.brand, colorName: fields.colorName },
      nameConfidence,
    ),
    ...fieldNames.map(describeField),
  );
}

/** Takes the most prominent remaining text as the name, and the color from the pixels around it. */
function describeUnlistedPaint(
  label: PaintLabel,
  blocks: TextBlock[],
  bitmap: Bitmap,
): ScanResult | undefined {
  const [block, nextBlock] = blocks;
  const nameBox = block?.lines[0]?.box;
  if (!block || !nameBox) return undefined;
  // A name on the same row as the code runs around the bottle, so only a part of it is visible.
  const isWrapped = label.lines.some(
    (line) =>
      line.box === nameBox &&
      label.productCode !== undefined &&
      line.text.includes(label.productCode),
  );
  const isReliable =
    (label.brandMatch?.confidence ?? 0) >= CONFIDENCE_THRESHOLD &&
    block.confidence >= LEGIBLE_CONFIDENCE &&
    block.prominence > 1.3 * (nextBlock?.prominence ?? 0) &&
    block.text.includes(' ') &&
    !isWrapped;
  return mergeResults(
    createResult(
      { name: block.text, colorName: block.text },
      isReliable ? CONFIDENCE.likely : CONFIDENCE.uncertain * block.confidence ** 4,
    ),
    createResult({ colorHex: estimatePaintColor(bitmap, nameBox) }, CONFIDENCE.guess),
  );
}

/** The values that the vocabulary suggests when neither the label nor the catalog gives one. */
function describeDefaults({ brandMatch }: PaintLabel): ScanResult {
  const line = brandMatch?.line;
  const capacity = line?.capacityMl ? formatCapacity(line.capacityMl) : null;
  return createResult(
    { category: 'paint', brand: brandMatch?.brand.name, line: line?.name, capacity },
    Math.min(CONFIDENCE.uncertain, brandMatch?.confidence ?? 1),
  );
}

/** The values that are printed legibly. They override the catalog's. */
function describePrintedFields({ brandMatch, capacity }: PaintLabel): ScanResult {
  return mergeResults(
    brandMatch && brandMatch.confidence >= CONFIDENCE_THRESHOLD
      ? createResult(
          { category: 'paint', brand: brandMatch.brand.name, line: brandMatch.line?.name },
          brandMatch.confidence,
        )
      : undefined,
    capacity && capacity.confidence >= LEGIBLE_CAPACITY_CONFIDENCE
      ? createResult({ capacity: capacity.text }, CONFIDENCE.strong)
      : undefined,
  );
}

/** Reads `lines` as a paint label. Returns `undefined` if nothing suggests a paint. */
export function identifyPaint(
  catalog: Catalog,
  lines: PaintLabel['lines'],
  bitmap: Bitmap,
): Hypothesis | undefined {
  const label = readPaintLabel(lines);
  const blocks = listTextBlocks(label.nameLines);
  const candidates = rankPaints(catalog, label);
  const match = candidates.find((candidate) => isAcceptable(candidate, label, blocks));
  const isBrandClear = (label.brandMatch?.confidence ?? 0) >= CONFIDENCE_THRESHOLD;
  if (!match && !isBrandClear && !label.hasPaintWord && !label.capacity) return undefined;

  const result = mergeResults(
    describeDefaults(label),
    createResult({ productCode: label.productCode }, CONFIDENCE.strong),
    match ? describeCandidate(match, candidates) : describeUnlistedPaint(label, blocks, bitmap),
    describePrintedFields(label),
  );
  return { result, candidates: candidates.map(({ entry }) => entry) };
}
