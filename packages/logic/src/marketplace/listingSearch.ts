import type { Category, Listing } from '@shelfwyrm/types';
import { tokenizeText } from '../text';

// Firestore allows one `array-contains` per query, so a listing stores a key for each combination
// of category and search term. A term is the prefix of one word, or the stems of two.

const STEM_LENGTH = 3;
const MAX_PREFIX_LENGTH = 6;
/** The number of word pairs that the items of a listing share, which bounds its document size. */
const WORD_PAIR_BUDGET = 2_400;

type SearchableListing = Pick<Listing, 'title' | 'items'>;

export interface ListingSearch {
  category: Category | null;
  keywords: string;
}

function listWords(text: string): string[] {
  return [...new Set(tokenizeText(text).map((word) => (word === 'gray' ? 'grey' : word)))];
}

/** Returns each item's category and words. An item is also found by the words of the title. */
function listSearchUnits({
  title,
  items,
}: SearchableListing): { category: Category; words: string[] }[] {
  return items.map(
    ({ category, name, brand, line, faction, system, publisher, colorName, productCode }) => ({
      category,
      words: listWords(
        [name, brand, line, faction, system, title, publisher, colorName, productCode].join(' '),
      ),
    }),
  );
}

function createPairTerm(firstWord: string, secondWord: string): string {
  return [firstWord, secondWord]
    .map((word) => takeCharacters(word, STEM_LENGTH))
    .sort()
    .join('+');
}

function takeCharacters(word: string, characterCount: number): string {
  return [...word].slice(0, characterCount).join('');
}

function createFilterKey(category: Category | null, term: string): string {
  return `${category ?? ''}|${term}`;
}

function listTerms(words: readonly string[], maxPairedWordCount: number): string[] {
  const terms = [''];
  for (const word of words) {
    for (let length = STEM_LENGTH; length <= MAX_PREFIX_LENGTH; length += 1)
      terms.push(takeCharacters(word, length));
  }
  const pairedWords = words
    .filter((word) => word.length >= STEM_LENGTH)
    .slice(0, maxPairedWordCount);
  pairedWords.forEach((word, index) => {
    for (const otherWord of pairedWords.slice(0, index))
      terms.push(createPairTerm(word, otherWord));
  });
  return terms;
}

export function createFilterKeys(listing: SearchableListing): string[] {
  const maxPairedWordCount = Math.ceil(Math.sqrt((2 * WORD_PAIR_BUDGET) / listing.items.length));
  const titleTerms = listTerms(listWords(listing.title), 2 * maxPairedWordCount);
  const keys = new Set<string>();
  for (const { category, words } of listSearchUnits(listing)) {
    for (const term of [...titleTerms, ...listTerms(words, maxPairedWordCount)]) {
      keys.add(createFilterKey(null, term)).add(createFilterKey(category, term));
    }
  }
  return [...keys];
}

/** Returns the most selective stored key for `search`. `matchesListingSearch` checks the remainder. */
export function selectFilterKey({ category, keywords }: ListingSearch): string {
  const [longestWord = '', secondWord = ''] = listWords(keywords).sort(
    (left, right) => right.length - left.length,
  );
  const term =
    secondWord.length >= STEM_LENGTH
      ? createPairTerm(longestWord, secondWord)
      : takeCharacters(longestWord, MAX_PREFIX_LENGTH);
  return createFilterKey(category, term);
}

/** Whether one item of `listing` is in the category and has a word that begins with each keyword. */
export function matchesListingSearch(
  listing: SearchableListing,
  { category, keywords }: ListingSearch,
): boolean {
  const prefixes = listWords(keywords);
  return listSearchUnits(listing).some(
    (unit) =>
      (category ?? unit.category) === unit.category &&
      prefixes.every((prefix) => unit.words.some((word) => word.startsWith(prefix))),
  );
}
