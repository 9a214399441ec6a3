import type { Item } from '@shelfwyrm/types';
import { getOrCreate } from '../getOrCreate';
import { extractCodeWords, extractTextWords, parseQueryTerms } from './searchTerms';
import { createWordDictionary, type WordDictionary, type WordMask } from './wordDictionary';

const FREE_TEXT_FIELDS = ['name', 'colorName', 'notes'] as const;
/** Fields with few distinct values, each of which is tokenized once. */
const LOW_CARDINALITY_FIELDS = ['brand', 'faction', 'line', 'system', 'publisher'] as const;

export const ITEM_SEARCH_FIELDS = [
  ...FREE_TEXT_FIELDS,
  ...LOW_CARDINALITY_FIELDS,
  'colorHex',
  'productCode',
] as const;

export type ItemSearch = (items: readonly Item[], query: string) => Item[];

interface IndexRow {
  item: Item;
  wordIds: number[];
}

function createItemIndexer(dictionary: WordDictionary): (item: Item) => IndexRow {
  const wordIdsByText = new Map<string, number[]>();
  const internText = (text: string): number[] => extractTextWords(text).map(dictionary.internWord);

  return (item) => {
    const wordIds = internText(FREE_TEXT_FIELDS.map((field) => item[field] ?? '').join(' '));
    for (const field of LOW_CARDINALITY_FIELDS) {
      const text = item[field];
      if (text) wordIds.push(...getOrCreate(wordIdsByText, text, internText));
    }
    if (item.productCode) {
      wordIds.push(...extractCodeWords(item.productCode).map(dictionary.internCode));
    }
    if (item.colorHex) wordIds.push(dictionary.internCode(item.colorHex.slice(1).toLowerCase()));
    return { item, wordIds: [...new Set(wordIds)] };
  };
}

function hasMatchingWord({ wordIds }: IndexRow, mask: WordMask): boolean {
  for (const wordId of wordIds) {
    if (mask[wordId] === 1) return true;
  }
  return false;
}

function filterRows(
  rows: IndexRow[],
  terms: string[],
  createPredicate: (term: string) => (row: IndexRow) => boolean,
): IndexRow[] {
  return terms.reduce(
    (matches, term) => (matches.length > 0 ? matches.filter(createPredicate(term)) : matches),
    rows,
  );
}

function findExactRows(rows: IndexRow[], terms: string[], dictionary: WordDictionary): IndexRow[] {
  return filterRows(rows, terms, (term) => {
    const mask = dictionary.matchExactly(term);
    return (row) => hasMatchingWord(row, mask);
  });
}

/** Returns the rows that match every term, with the fewest approximate matches. */
function findClosestRows(
  rows: IndexRow[],
  terms: string[],
  dictionary: WordDictionary,
): IndexRow[] {
  const typoCounts = new Map<IndexRow, number>();
  const getTypoCount = (row: IndexRow): number => typoCounts.get(row) ?? 0;
  const matches = filterRows(rows, terms, (term) => {
    const exactMask = dictionary.matchExactly(term);
    const approximateMask = dictionary.matchApproximately(term);
    return (row) => {
      if (hasMatchingWord(row, exactMask)) return true;
      if (!hasMatchingWord(row, approximateMask)) return false;
      typoCounts.set(row, getTypoCount(row) + 1);
      return true;
    };
  });
  const minTypoCount = matches.reduce((min, row) => Math.min(min, getTypoCount(row)), Infinity);
  return matches.filter((row) => getTypoCount(row) === minTypoCount);
}

/**
 * Creates a search that returns, in input order, the items in which every term of `query` starts
 * a word. Approximate matches are returned only if no item matches exactly. The index is cached by
 * item identity, so an item must be replaced rather than mutated.
 */
export function createItemSearch(): ItemSearch {
  const dictionary = createWordDictionary();
  const indexItem = createItemIndexer(dictionary);
  const rowsByItem = new WeakMap<Item, IndexRow>();
  let rows: IndexRow[] = [];

  return (items, query) => {
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') return items.slice();

    const terms = parseQueryTerms(trimmedQuery);
    if (terms.length === 0) {
      // Punctuation and emoji are not indexed.
      return items.filter((item) =>
        ITEM_SEARCH_FIELDS.some((field) => item[field]?.includes(trimmedQuery)),
      );
    }

    rows = items.map((item, index) => {
      const previousRow = rows[index];
      return previousRow?.item === item ? previousRow : getOrCreate(rowsByItem, item, indexItem);
    });
    const exactRows = findExactRows(rows, terms, dictionary);
    const matches = exactRows.length > 0 ? exactRows : findClosestRows(rows, terms, dictionary);
    return matches.map((row) => row.item);
  };
}
