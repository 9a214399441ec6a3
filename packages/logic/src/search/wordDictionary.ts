import { getOrCreate } from '../getOrCreate';
import { isApproximateMatch } from './isApproximateMatch';

/** Thai, kana and Han text has no spaces, so a term may start anywhere in it. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e01-\u0e30\u3041-\u30ff\u3400-\u9fff]/;
const DIGIT_PATTERN = /\d/;

interface DictionaryEntry {
  word: string;
  isCode: boolean;
  isUnspaced: boolean;
}

/** Indexed by word id: 1 where the word matches, otherwise 0. */
export type WordMask = Uint8Array;

/** Interns words, so that a term is compared with each distinct word only once. */
export interface WordDictionary {
  internWord: (word: string) => number;
  /** Interns a word that never matches approximately. */
  internCode: (code: string) => number;
  matchExactly: (term: string) => WordMask;
  matchApproximately: (term: string) => WordMask;
}

export function createWordDictionary(): WordDictionary {
  const entries: DictionaryEntry[] = [];
  const wordIds = new Map<string, number>();
  const codeIds = new Map<string, number>();

  function addEntry(word: string, isCode: boolean): number {
    return entries.push({ word, isCode, isUnspaced: UNSPACED_SCRIPT_PATTERN.test(word) }) - 1;
  }
  const addWord = (word: string): number => addEntry(word, DIGIT_PATTERN.test(word));
  const addCode = (code: string): number => addEntry(code, true);

  function createMask(isMatch: (entry: DictionaryEntry) => boolean): WordMask {
    const mask = new Uint8Array(entries.length);
    entries.forEach((entry, wordId) => {
      if (isMatch(entry)) mask[wordId] = 1;
    });
    return mask;
  }

  return {
    internWord: (word) => getOrCreate(wordIds, word, addWord),
    internCode: (code) => getOrCreate(codeIds, code, addCode),
    matchExactly: (term) =>
      createMask(({ word, isUnspaced }) =>
        isUnspaced ? word.includes(term) : word.startsWith(term),
      ),
    matchApproximately: (term) =>
      DIGIT_PATTERN.test(term)
        ? new Uint8Array(entries.length)
        : createMask(({ word, isCode }) => !isCode && isApproximateMatch(term, word)),
  };
}
