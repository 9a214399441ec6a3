import { getFiveDigitZip } from '../zipCodes';
import { drawSeparator, drawText, PAGE_WIDTH, POINTS_PER_INCH } from './drawing';

/** Three dots of a 203 dpi label printer. The quiet zones then exceed the required 0.25 in. */
const MODULE_WIDTH = (3 / 203) * POINTS_PER_INCH;
const BAR_HEIGHT = 0.8 * POINTS_PER_INCH;
const SEPARATOR_THICKNESS = 3;

/** Returns the widths, in modules, of the alternating bars and spaces of the GS1-128 symbol. */
async function encodeBarcode(destinationZip: string, trackingNumber: string): Promise<number[]> {
  const { default: bwipJs } = await import('bwip-js/node');
  const text = `(420)${getFiveDigitZip(destinationZip)}(${trackingNumber.slice(0, 2)})${trackingNumber.slice(2)}`;
  const [symbol] = bwipJs.raw('gs1-128', text, {});
  if (!symbol || !('sbs' in symbol)) throw new Error(`Expected a linear symbol: text=${text}`);
  return symbol.sbs;
}

export async function drawTrackingBlock(
  document: PDFKit.PDFDocument,
  top: number,
  destinationZip: string,
  trackingNumber: string,
): Promise<void> {
  const textStyle = { height: 15, maxFontSize: 12, isBold: true };
  drawSeparator(document, top, SEPARATOR_THICKNESS);
  drawText(document, 'USPS TRACKING #', { ...textStyle, top: top + 9 });

  const moduleCounts = await encodeBarcode(destinationZip, trackingNumber);
  const widths = moduleCounts.map((moduleCount) => moduleCount * MODULE_WIDTH);
  let left = (PAGE_WIDTH - widths.reduce((sum, width) => sum + width, 0)) / 2;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) document.rect(left, top + 28, width, BAR_HEIGHT);
    left += width;
  }
  document.fill();

  drawText(document, trackingNumber.replace(/\d{4}(?=\d)/g, '$& '), {
    ...textStyle,
    top: top + 95,
  });
  drawSeparator(document, top + 110, SEPARATOR_THICKNESS);
}
