import {
  COMPANIES,
  FACTIONS,
  GAME_SYSTEMS,
  listSpellings,
  PAINT_BRANDS,
  tokenizeText,
} from '@shelfwyrm/logic';
import type { Catalog } from '../../catalog/catalog';
import { collapsePath, getGreedyPath } from '../../vision/ocr/decodeText';
import type { TextLine } from '../../vision/readTextLines';

const MIN_WORD_LENGTH = 3;
const SHORT_WORDS = ['a', 'at', 'by', 'de', 'in', 'of', 'on', 'to'];
/** Deleting one letter of an unknown word gains 1 and corrects nothing. */
const MIN_GAIN = 2;

const lexicons = new WeakMap<Catalog, Set<string>>();

/** Returns the words of the product names in `catalog` and of the vocabulary. */
export function getLexicon(catalog: Catalog): ReadonlySet<string> {
  let lexicon = lexicons.get(catalog);
  if (!lexicon) {
    const words = [
      ...catalog.entries.map(({ fields }) => fields.name),
      ...[...COMPANIES, ...FACTIONS, ...GAME_SYSTEMS, ...PAINT_BRANDS].flatMap(listSpellings),
    ].flatMap(tokenizeText);
    lexicon = new Set([...SHORT_WORDS, ...words.filter((word) => word.length >= MIN_WORD_LENGTH)]);
    lexicons.set(catalog, lexicon);
  }
  return lexicon;
}

export function countUnknownLetters(text: string, lexicon: ReadonlySet<string>): number {
  return tokenizeText(text)
    .filter((word) => !lexicon.has(word))
    .join('')
    .replace(/\d/g, '').length;
}

function countFragments(text: string, lexicon: ReadonlySet<string>): number {
  return tokenizeText(text).filter(
    (word) => word.length < MIN_WORD_LENGTH && countUnknownLetters(word, lexicon) > 0,
  ).length;
}

/**
 * Takes a less probable letter or space of the recognizer wherever that turns an unknown word into
 * a known one. Digits never change, since they belong to codes and capacities.
 */
export function correctSpelling(line: TextLine, lexicon: ReadonlySet<string>): TextLine {
  let path = getGreedyPath(line.steps);
  let unknownCount = countUnknownLetters(line.text, lexicon);
  line.steps.forEach(([bestCharacter = '', ...alternatives], stepIndex) => {
    for (const character of alternatives) {
      if (unknownCount < MIN_GAIN || /[^\p{L} ]/u.test(bestCharacter + character)) continue;
      const alternativePath = path.with(stepIndex, character);
      const alternativeCount = countUnknownLetters(collapsePath(alternativePath), lexicon);
      if (unknownCount - alternativeCount >= MIN_GAIN)
        [path, unknownCount] = [alternativePath, alternativeCount];
    }
  });
  const text = collapsePath(path);
  // Known words that leave a fragment between them are a coincidence.
  const hasNewFragment = countFragments(text, lexicon) > countFragments(line.text, lexicon);
  return hasNewFragment ? line : { ...line, text };
}
