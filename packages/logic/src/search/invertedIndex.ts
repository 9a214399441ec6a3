import { getOrCreate } from '../getOrCreate';
import { isApproximateMatch } from './isApproximateMatch';

/** Thai, kana and Han text has no spaces, so a term may start anywhere in it. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e01-\u0e30\u3041-\u30ff\u3400-\u9fff]/;
const DIGIT_PATTERN = /\d/;

interface PostingList {
  word: string;
  letterMask: number;
  documentIds: number[];
}

/** Both arrays are indexed by document id. */
export interface TermMatches {
  /** The number of leading terms that the document matches. */
  termCounts: Uint16Array;
  /** The number of those terms that it matches only approximately. */
  typoCounts: Uint16Array;
}

/** An append-only index from words to documents. */
export interface InvertedIndex {
  getDocumentCount: () => number;
  /** Returns the document's id. `codes` and words with a digit never match approximately. */
  addDocument: (words: readonly string[], codes: readonly string[]) => number;
  matchTerms: (terms: readonly string[], mode: 'exact' | 'approximate') => TermMatches;
}

/** Hashes each character of `word` to one of 30 bits. */
function createLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) mask |= 1 << (word.charCodeAt(index) % 30);
  return mask;
}

export function createInvertedIndex(): InvertedIndex {
  const listsByWord = new Map<string, PostingList>();
  const listsByCode = new Map<string, PostingList>();
  const listsByInitial = new Map<string, PostingList[]>();
  const unspacedLists: PostingList[] = [];
  const alphabeticLists: PostingList[] = [];
  let documentCount = 0;

  function createList(word: string): PostingList {
    const list = { word, letterMask: createLetterMask(word), documentIds: [] };
    if (UNSPACED_SCRIPT_PATTERN.test(word)) unspacedLists.push(list);
    else getOrCreate(listsByInitial, word.charAt(0), (): PostingList[] => []).push(list);
    return list;
  }

  function createWordList(word: string): PostingList {
    const list = createList(word);
    if (!DIGIT_PATTERN.test(word)) alphabeticLists.push(list);
    return list;
  }

  function findExactLists(term: string): PostingList[] {
    return (listsByInitial.get(term.charAt(0)) ?? [])
      .filter(({ word }) => word.startsWith(term))
      .concat(unspacedLists.filter(({ word }) => word.includes(term)));
  }

  function findApproximateLists(term: string): PostingList[] {
    if (DIGIT_PATTERN.test(term)) return [];
    const termMask = createLetterMask(term);
    return alphabeticLists.filter(({ word, letterMask }) => {
      // One edit adds at most one letter that `word` lacks.
      const missingMask = termMask & ~letterMask;
      return (missingMask & (missingMask - 1)) === 0 && isApproximateMatch(term, word);
    });
  }

  return {
    getDocumentCount: () => documentCount,

    addDocument(words, codes) {
      const documentId = documentCount;
      documentCount += 1;
      for (const word of new Set(words)) {
        getOrCreate(listsByWord, word, createWordList).documentIds.push(documentId);
      }
      for (const code of codes) {
        getOrCreate(listsByCode, code, createList).documentIds.push(documentId);
      }
      return documentId;
    },

    matchTerms(terms, mode) {
      const termCounts = new Uint16Array(documentCount);
      const typoCounts = new Uint16Array(documentCount);

      function recordMatches(lists: PostingList[], termIndex: number, isTypo: boolean): void {
        for (const { documentIds } of lists) {
          for (const documentId of documentIds) {
            if (termCounts[documentId] !== termIndex) continue;
            termCounts[documentId] = termIndex + 1;
            if (isTypo) typoCounts[documentId] = (typoCounts[documentId] ?? 0) + 1;
          }
        }
      }

      for (const [termIndex, term] of terms.entries()) {
        if (!termCounts.includes(termIndex)) break;
        recordMatches(findExactLists(term), termIndex, false);
        if (mode === 'approximate') recordMatches(findApproximateLists(term), termIndex, true);
      }
      return { termCounts, typoCounts };
    },
  };
}
