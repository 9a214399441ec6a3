import { LIMITS } from '@shelfwyrm/types';
import { toBoxPoint } from '../../vision/ocr/textBox';
import { removeOverlappingLines, type TextLine } from '../../vision/readTextLines';
import { estimateTextSize, isContinuation } from './phrases';

/** OCR confidence from which text is taken to be spelled as printed. */
export const LEGIBLE_CONFIDENCE = 0.95;
const MIN_LINE_CONFIDENCE = 0.75;
const MIN_SIZE_RATIO = 0.68;
const MAX_BLOCK_LINE_COUNT = 3;
/** Longer text is no more likely to be a name. */
const TYPICAL_NAME_LENGTH = 12;
const MINOR_WORD_PATTERN = /(?<= )(Of|The|And|For|In|To|De|La)(?= )/g;

/** Adjacent lines in one type size, such as a name that wraps. */
export interface TextBlock {
  lines: TextLine[];
  text: string;
  /** The lowest confidence of `lines`. */
  confidence: number;
  /** Grows with type size, length and legibility. Comparable only within one image. */
  prominence: number;
}

function formatName(text: string): string {
  const name = text.replace(/^[^\p{L}\d']+|[^\p{L}\d!?)]+$/gu, '').slice(0, LIMITS.nameLength);
  const lowercaseCount = name.match(/\p{Ll}/gu)?.length ?? 0;
  if (lowercaseCount > name.length / 3) return name;
  return name
    .toLowerCase()
    .replace(/(?<=^'?|[ -])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(MINOR_WORD_PATTERN, (word) => word.toLowerCase());
}

export function compareReadingOrder(first: TextLine, second: TextLine): number {
  const { x, y } = toBoxPoint(second.box, first.box.center);
  return Math.abs(y) < 0.4 * second.box.height ? x : y;
}

function createTextBlock(lines: TextLine[]): TextBlock {
  const text = formatName(lines.map((line) => line.text).join(' '));
  const confidence = Math.min(...lines.map((line) => line.confidence));
  const lengthFactor = Math.sqrt(Math.min(text.length, TYPICAL_NAME_LENGTH));
  return {
    lines,
    text,
    confidence,
    prominence: getMaxTextSize(lines) * lengthFactor * confidence ** 3,
  };
}

export function getMaxTextSize(lines: TextLine[]): number {
  return Math.max(0, ...lines.map(estimateTextSize));
}

/** Groups the legible words of `lines` into blocks, most prominent first. */
export function listTextBlocks(lines: TextLine[]): TextBlock[] {
  const remainingLines = new Set(
    removeOverlappingLines(lines)
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && /\p{L}{2}/u.test(line.text))
      .sort((first, second) => estimateTextSize(second) - estimateTextSize(first)),
  );

  const blocks: TextBlock[] = [];
  for (const seedLine of remainingLines) {
    remainingLines.delete(seedLine);
    const blockLines = [seedLine];
    for (const blockLine of blockLines) {
      for (const line of remainingLines) {
        const isAdjacent =
          isContinuation(blockLine, line, MIN_SIZE_RATIO) ||
          isContinuation(line, blockLine, MIN_SIZE_RATIO);
        if (isAdjacent && blockLines.length < MAX_BLOCK_LINE_COUNT) {
          remainingLines.delete(line);
          blockLines.push(line);
        }
      }
    }
    blocks.push(createTextBlock(blockLines.sort(compareReadingOrder)));
  }
  return blocks
    .filter((block) => /\p{L}{3}/u.test(block.text))
    .sort((first, second) => second.prominence - first.prominence);
}
