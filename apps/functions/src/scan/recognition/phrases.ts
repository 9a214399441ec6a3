import { createNameKey } from '@shelfwyrm/logic';
import { toBoxPoint } from '../../vision/ocr/textBox';
import type { TextLine } from '../../vision/readTextLines';
import { alignText, LINE_SEPARATOR } from './alignText';

const MAX_PHRASE_LINE_COUNT = 4;
const MAX_PHRASE_COUNT = 400;
const MIN_SIZE_RATIO = 0.25;

/** One line, or several adjacent lines in reading order. */
export interface Phrase {
  lines: TextLine[];
  key: string;
}

export interface PhraseMatch {
  phrase: Phrase;
  /** See `alignText`. */
  score: number;
  /** `score` per character of the name; 1 for an exact reading. */
  similarity: number;
}

/**
 * Estimates the type size of `line` in pixels. The character pitch has more weight than the box
 * height, which the detector overstates for small text.
 */
export function estimateTextSize({ box, text }: TextLine): number {
  const characterPitch = box.width / (text.length + 1);
  return Math.cbrt(characterPitch ** 2 * box.height);
}

/** Whether `nextLine` continues `line` on the same row or on the row below. */
export function isContinuation(line: TextLine, nextLine: TextLine, minSizeRatio: number): boolean {
  const [box, next] = [line.box, nextLine.box];
  const sizeRatio = estimateTextSize(line) / estimateTextSize(nextLine);
  if (Math.min(sizeRatio, 1 / sizeRatio) < minSizeRatio || Math.cos(box.angle - next.angle) < 0.85)
    return false;
  const { x, y } = toBoxPoint(box, next.center);
  const meanHeight = (box.height + next.height) / 2;
  const horizontalGap = Math.abs(x) - (box.width + next.width) / 2;
  if (Math.abs(y) < 0.4 * meanHeight) return x > 0 && Math.abs(horizontalGap) < meanHeight;
  return y > 0 && y < 2 * meanHeight && horizontalGap < 0;
}

/** Lists every run of adjacent `lines`, shortest first. */
export function listPhrases(lines: TextLine[]): Phrase[] {
  const keyedLines = lines
    .map((line) => ({ line, key: createNameKey(line.text) }))
    .filter(({ key }) => key !== '');
  const phrases: Phrase[] = keyedLines.map(({ line, key }) => ({ lines: [line], key }));
  const seenKeys = new Set<string>();
  for (const phrase of phrases) {
    const lastLine = phrase.lines.at(-1);
    if (
      !lastLine ||
      phrase.lines.length === MAX_PHRASE_LINE_COUNT ||
      phrases.length >= MAX_PHRASE_COUNT
    )
      break;
    for (const next of keyedLines) {
      const key = phrase.key + LINE_SEPARATOR + next.key;
      if (!seenKeys.has(key) && isContinuation(lastLine, next.line, MIN_SIZE_RATIO)) {
        seenKeys.add(key);
        phrases.push({ lines: [...phrase.lines, next.line], key });
      }
    }
  }
  return phrases;
}

/** Bounded by the names of the vocabulary and the catalog. */
const compiledNames = new Map<string, { nameKey: string; nameMask: number }>();

/** `nameMask` has one bit per character code, modulo 32. */
function compileName(name: string): { nameKey: string; nameMask: number } {
  let compiledName = compiledNames.get(name);
  if (!compiledName) {
    const nameKey = createNameKey(name);
    const nameMask = nameKey
      .split('')
      .reduce((mask, character) => mask | (1 << character.charCodeAt(0)), 0);
    compiledName = { nameKey, nameMask };
    compiledNames.set(name, compiledName);
  }
  return compiledName;
}

/** An upper bound of the alignment score that takes linear time. */
function countMaskedCharacters(key: string, nameMask: number): number {
  let characterCount = 0;
  for (let index = 0; index < key.length; index++)
    characterCount += (nameMask >>> key.charCodeAt(index)) & 1;
  return characterCount;
}

/** Returns the phrase that reads most like `name`, if any exceeds `minSimilarity`. */
export function matchPhrase(
  name: string,
  phrases: Phrase[],
  minSimilarity = 0,
): PhraseMatch | undefined {
  const { nameKey, nameMask } = compileName(name);
  let bestMatch: PhraseMatch | undefined;
  for (const phrase of phrases) {
    const bestScore = bestMatch?.score ?? minSimilarity * nameKey.length;
    const phraseLength = phrase.key.length - phrase.lines.length + 1;
    const maxScore = Math.min(phraseLength, 2 * nameKey.length - phraseLength);
    if (maxScore <= bestScore || countMaskedCharacters(phrase.key, nameMask) <= bestScore) continue;
    const score = alignText(nameKey, phrase.key);
    if (score > bestScore) bestMatch = { phrase, score, similarity: score / nameKey.length };
  }
  return bestMatch;
}
