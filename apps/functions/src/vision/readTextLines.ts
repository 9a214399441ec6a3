import type { Bitmap, Rectangle } from './bitmap';
import { detectTextBoxes, type DetectionView } from './ocr/detectTextBoxes';
import { loadOcrModels } from './ocr/ocrModels';
import { calculateInputWidth, recognizeLine, type TextLine } from './ocr/recognizeLine';
import { isVertical, measureCoverage, reverseBox, type TextBox } from './ocr/textBox';

export type { TextLine };

/** The fine scale separates small print; the coarse scale keeps display type in one piece. */
const DETECTION_LONG_SIDES = [640, 320];
const REREAD_WIDTH_BUDGETS = { upright: 1_000, sideways: 1_600 };
const REREAD_LONG_SIDE = 448;
/** Added to the width of each box, in line heights. */
const REREAD_EXTENSION = 2;
/** As a fraction of the longer side of the image. */
const TEXT_AREA_MARGIN = 0.12;
const MIN_CONFIDENCE = 0.5;
/** A line at this confidence is not read again in the other direction. */
const ORIENTED_CONFIDENCE = 0.85;
/** A line at this confidence is not read again from the other scale's box. */
const FINAL_CONFIDENCE = 0.96;
/** Only the largest lines are tried upside down; small print is illegible either way. */
const MAX_UNORIENTED_LINE_COUNT = 3;

function isSameArea(first: TextBox, second: TextBox): boolean {
  const widthRatio = Math.min(first.width, second.width) / Math.max(first.width, second.width);
  const coverages = [measureCoverage(first, second), measureCoverage(second, first)];
  return widthRatio > 0.8 && Math.max(...coverages) > 0.75 && Math.min(...coverages) > 0.45;
}

function hasFinalReading(box: TextBox, lines: TextLine[]): boolean {
  return lines.some((line) => line.confidence >= FINAL_CONFIDENCE && isSameArea(line.box, box));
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
 * Orders `boxes` tallest first, with the second box of an area after all the distinct ones. The
 * taller box of an area goes first because a tight crop loses the spaces between words.
 */
function prioritizeBoxes(boxes: TextBox[]): TextBox[] {
  const distinctBoxes: TextBox[] = [];
  const repeatedBoxes: TextBox[] = [];
  for (const box of boxes.toSorted((first, second) => second.height - first.height)) {
    const isRepeated = distinctBoxes.some((other) => isSameArea(other, box));
    (isRepeated ? repeatedBoxes : distinctBoxes).push(box);
  }
  return [...distinctBoxes, ...repeatedBoxes];
}

/** Returns the boxes of each view. sharp resamples the views concurrently, off the main thread. */
async function detectInViews(
  bitmap: Bitmap,
  views: DetectionView[],
  signal: AbortSignal | undefined,
): Promise<TextBox[][]> {
  const models = await loadOcrModels();
  signal?.throwIfAborted();
  return Promise.all(views.map((view) => detectTextBoxes(models, bitmap, view)));
}

/** Reads `boxes` until their input widths add up to `widthBudget`. */
async function recognizeBoxes(
  bitmap: Bitmap,
  boxes: TextBox[],
  widthBudget: number,
  signal: AbortSignal | undefined,
): Promise<TextLine[]> {
  const models = await loadOcrModels();
  const lines: TextLine[] = [];
  let remainingWidth = widthBudget;
  const readBox = (box: TextBox): Promise<TextLine> => {
    signal?.throwIfAborted();
    remainingWidth -= calculateInputWidth(box);
    return recognizeLine(models, bitmap, box);
  };
  for (const box of prioritizeBoxes(boxes)) {
    if (calculateInputWidth(box) > remainingWidth || hasFinalReading(box, lines)) continue;
    const voteCount = countDirectionVotes(box, lines);
    let line = await readBox(voteCount < 0 ? reverseBox(box) : box);
    const isDirectionUnknown =
      isVertical(box) ||
      (voteCount <= 0 && box.width > 2 * box.height && lines.length < MAX_UNORIENTED_LINE_COUNT);
    if (line.confidence < ORIENTED_CONFIDENCE && isDirectionUnknown) {
      const reversedLine = await readBox(reverseBox(line.box));
      if (reversedLine.confidence > line.confidence + (isVertical(box) ? 0 : 0.15))
        line = reversedLine;
    }
    if (line.confidence >= MIN_CONFIDENCE) lines.push(line);
  }
  return lines;
}

/**
 * Reads the Latin text in `bitmap` at any rotation, largest first. Lines can overlap: an uncertain
 * area yields one reading per detection scale. `removeOverlappingLines` keeps the best of each.
 * A finite `widthBudget`, in the unit of `calculateInputWidth`, omits the smallest print.
 */
export async function readTextLines(
  bitmap: Bitmap,
  signal?: AbortSignal,
  widthBudget = Infinity,
): Promise<TextLine[]> {
  const source = { left: 0, top: 0, width: bitmap.width, height: bitmap.height };
  const views = DETECTION_LONG_SIDES.map((longSide) => ({ source, longSide }));
  const boxLists = await detectInViews(bitmap, views, signal);
  return recognizeBoxes(bitmap, boxLists.flat(), widthBudget, signal);
}

/** Returns the bounds of `lines` with a margin for undetected text, or all of `bitmap` without lines. */
function findTextArea({ width, height }: Bitmap, lines: TextLine[]): Rectangle {
  if (lines.length === 0) return { left: 0, top: 0, width, height };
  const margin = TEXT_AREA_MARGIN * Math.max(width, height);
  const findRange = (axis: 'x' | 'y', limit: number): [number, number] => [
    Math.max(
      0,
      Math.floor(Math.min(...lines.map(({ box }) => box.center[axis] - box.width / 2)) - margin),
    ),
    Math.min(
      limit,
      Math.ceil(Math.max(...lines.map(({ box }) => box.center[axis] + box.width / 2)) + margin),
    ),
  ];
  const [left, right] = findRange('x', width);
  const [top, bottom] = findRange('y', height);
  return { left, top, width: right - left, height: bottom - top };
}

/**
 * Returns further readings of the area around `lines`, magnified, upright and sideways. It recovers
 * faint and sideways text at about the cost of `readTextLines`.
 */
export async function rereadTextArea(
  bitmap: Bitmap,
  lines: TextLine[],
  signal?: AbortSignal,
): Promise<TextLine[]> {
  const view = { source: findTextArea(bitmap, lines), longSide: REREAD_LONG_SIDE };
  const boxLists = await detectInViews(bitmap, [view, { ...view, isSideways: true }], signal);
  const newLines: TextLine[] = [];
  for (const [viewIndex, detectedBoxes] of boxLists.entries()) {
    const isSideways = viewIndex > 0;
    const boxes = detectedBoxes
      .filter((box) => isVertical(box) === isSideways && !hasFinalReading(box, lines))
      // The detector cuts off the faint ends of a line, which the recognizer can often still read.
      .map((box) => ({ ...box, width: box.width + REREAD_EXTENSION * box.height }));
    const widthBudget = REREAD_WIDTH_BUDGETS[isSideways ? 'sideways' : 'upright'];
    newLines.push(...(await recognizeBoxes(bitmap, boxes, widthBudget, signal)));
  }
  return newLines;
}

/** Keeps the best reading of each area: the longest, weighted by confidence. */
export function removeOverlappingLines(lines: TextLine[]): TextLine[] {
  const scoreLine = (line: TextLine): number => line.text.length * line.confidence ** 8;
  const keptLines: TextLine[] = [];
  for (const line of lines.toSorted((first, second) => scoreLine(second) - scoreLine(first))) {
    const isCovered = keptLines.some(
      ({ box }) => Math.max(measureCoverage(box, line.box), measureCoverage(line.box, box)) > 0.65,
    );
    if (!isCovered) keptLines.push(line);
  }
  return keptLines;
}
