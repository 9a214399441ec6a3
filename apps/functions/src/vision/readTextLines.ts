import type { Bitmap } from './bitmap';
import { detectTextBoxes } from './ocr/detectTextBoxes';
import { loadOcrModels } from './ocr/ocrModels';
import { calculateInputWidth, recognizeLine, type TextLine } from './ocr/recognizeLine';
import { isVertical, measureCoverage, reverseBox, type TextBox } from './ocr/textBox';

export type { TextLine };

/** The fine scale separates small print; the coarse scale keeps display type in one piece. */
const DETECTION_LONG_SIDES = [640, 320];
/** Total recognition input width per image. It bounds the latency on a page of small print. */
const INPUT_WIDTH_BUDGET = 7_000;
const MIN_CONFIDENCE = 0.5;
/** A line at this confidence is not read again in the other direction. */
const ORIENTED_CONFIDENCE = 0.85;
/** A line at this confidence is not read again from the other scale's box. */
const FINAL_CONFIDENCE = 0.96;

function isSameArea(first: TextBox, second: TextBox): boolean {
  const widthRatio = Math.min(first.width, second.width) / Math.max(first.width, second.width);
  const coverages = [measureCoverage(first, second), measureCoverage(second, first)];
  return widthRatio > 0.8 && Math.max(...coverages) > 0.75 && Math.min(...coverages) > 0.45;
}

/** Counts the confidently read characters that run in the direction of `box`, less the opposite. */
function countDirectionVotes(box: TextBox, lines: TextLine[]): number {
  return lines
    .filter((line) => line.confidence >= ORIENTED_CONFIDENCE && line.text.length > 3)
    .reduce(
      (sum, line) => sum + Math.round(Math.cos(line.box.angle - box.angle)) * line.text.length,
      0,
    );
}

/**
 * Reads the Latin text in `bitmap` at any rotation, largest first. Lines can overlap: an uncertain
 * area yields one reading per detection scale. `removeOverlappingLines` keeps the best of each.
 */
export async function readTextLines(bitmap: Bitmap, signal?: AbortSignal): Promise<TextLine[]> {
  const models = await loadOcrModels();
  const bounds = { left: 0, top: 0, width: bitmap.width, height: bitmap.height };
  const boxes: TextBox[] = [];
  for (const longSide of DETECTION_LONG_SIDES) {
    signal?.throwIfAborted();
    boxes.push(...(await detectTextBoxes(models, bitmap, bounds, longSide)));
  }

  const lines: TextLine[] = [];
  let remainingWidth = INPUT_WIDTH_BUDGET;
  const readBox = (box: TextBox): Promise<TextLine> => {
    signal?.throwIfAborted();
    remainingWidth -= calculateInputWidth(box);
    return recognizeLine(models, bitmap, box);
  };
  for (const box of boxes.sort((first, second) => second.height - first.height)) {
    if (remainingWidth <= 0) break;
    if (lines.some((line) => line.confidence >= FINAL_CONFIDENCE && isSameArea(line.box, box)))
      continue;
    const voteCount = countDirectionVotes(box, lines);
    let line = await readBox(voteCount < 0 ? reverseBox(box) : box);
    const isDirectionUnknown = isVertical(box) || (voteCount <= 0 && box.width > 2 * box.height);
    if (line.confidence < ORIENTED_CONFIDENCE && isDirectionUnknown) {
      const reversedLine = await readBox(reverseBox(line.box));
      if (reversedLine.confidence > line.confidence + (isVertical(box) ? 0 : 0.15))
        line = reversedLine;
    }
    if (line.confidence >= MIN_CONFIDENCE) lines.push(line);
  }
  return lines;
}

/** Keeps the best reading of each area: the longest, weighted by confidence. */
export function removeOverlappingLines(lines: TextLine[]): TextLine[] {
  const scoreLine = (line: TextLine): number => line.text.length * line.confidence ** 5;
  const keptLines: TextLine[] = [];
  for (const line of lines.toSorted((first, second) => scoreLine(second) - scoreLine(first))) {
    const isCovered = keptLines.some(
      ({ box }) => Math.max(measureCoverage(box, line.box), measureCoverage(line.box, box)) > 0.65,
    );
    if (!isCovered) keptLines.push(line);
  }
  return keptLines;
}
