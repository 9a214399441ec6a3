const ALPHABET_SIZE = 37;
const TRIGRAM_COUNT = ALPHABET_SIZE ** 3;

/** Calls `visitMatch` for each key that shares a trigram with any of `queries`. */
export type SearchTrigrams = (
  queries: readonly string[],
  visitMatch: (keyIndex: number, sharedCount: number, trigramCount: number) => void,
) => void;

/** Maps a-z to 0-25, digits to 26-35 and any other character to 36. */
function encodeCharacter(characterCode: number): number {
  if (characterCode >= 97 && characterCode <= 122) return characterCode - 97;
  return characterCode >= 48 && characterCode <= 57 ? characterCode - 22 : 36;
}

function listTrigrams(key: string): number[] {
  const trigrams: number[] = [];
  let trigram = 0;
  for (let index = 0; index < key.length; index++) {
    trigram = (trigram * ALPHABET_SIZE + encodeCharacter(key.charCodeAt(index))) % TRIGRAM_COUNT;
    if (index >= 2 && !trigrams.includes(trigram)) trigrams.push(trigram);
  }
  return trigrams;
}

/** Builds an inverted index over lowercase `keys`. */
export function createTrigramIndex(keys: readonly string[]): SearchTrigrams {
  const postings = new Array<number[] | undefined>(TRIGRAM_COUNT).fill(undefined);
  const trigramCounts = keys.map((key, keyIndex) => {
    const trigrams = listTrigrams(key);
    for (const trigram of trigrams) (postings[trigram] ??= []).push(keyIndex);
    return trigrams.length;
  });

  return (queries, visitMatch) => {
    const sharedCounts = new Uint16Array(trigramCounts.length);
    for (const trigram of new Set(queries.flatMap(listTrigrams))) {
      for (const keyIndex of postings[trigram] ?? []) {
        sharedCounts[keyIndex] = (sharedCounts[keyIndex] ?? 0) + 1;
      }
    }
    sharedCounts.forEach((sharedCount, keyIndex) => {
      if (sharedCount > 0) visitMatch(keyIndex, sharedCount, trigramCounts[keyIndex] ?? 1);
    });
  };
}
