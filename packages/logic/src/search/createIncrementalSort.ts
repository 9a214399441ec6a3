import { createCachedMapper } from './createCachedMapper';

interface SortEntry<Value> {
  value: Value;
  key: string;
  /** The index in the sorted output of `generation`. */
  rank: number;
  generation: number;
}

function compareKeys(left: { key: string }, right: { key: string }): number {
  if (left.key < right.key) return -1;
  return left.key === right.key ? 0 : 1;
}

/** Returns the first index from `startIndex` whose key is greater than `key`. */
function findUpperBound(entries: { key: string }[], key: string, startIndex: number): number {
  let low = startIndex;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((entries[middle]?.key ?? '') <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function mergeSorted<Entry extends { key: string }>(entries: Entry[], additions: Entry[]): Entry[] {
  if (entries.length === 0) return additions;
  const merged: Entry[] = [];
  let startIndex = 0;
  for (const addition of additions) {
    const endIndex = findUpperBound(entries, addition.key, startIndex);
    for (const entry of entries.slice(startIndex, endIndex)) merged.push(entry);
    merged.push(addition);
    startIndex = endIndex;
  }
  return merged.concat(entries.slice(startIndex));
}

/**
 * Creates a sort of immutable objects by the code units of `createKey(value)`. Ranks are cached by
 * object identity, so a repeated call compares only the values that the previous one lacked.
 */
export function createIncrementalSort<Value extends object>(
  createKey: (value: Value) => string,
): (values: readonly Value[]) => Value[] {
  const getEntries = createCachedMapper((value: Value): SortEntry<Value> => ({
    value,
    key: createKey(value),
    rank: 0,
    generation: -1,
  }));
  let generation = 0;
  let rankCount = 0;

  return (values) => {
    const entriesByRank = new Array<SortEntry<Value> | null>(rankCount).fill(null);
    const unrankedEntries: SortEntry<Value>[] = [];
    for (const entry of getEntries(values)) {
      if (entry.generation === generation && entriesByRank[entry.rank] === null) {
        entriesByRank[entry.rank] = entry;
      } else {
        unrankedEntries.push(entry);
      }
    }

    const rankedEntries = entriesByRank.filter((entry) => entry !== null);
    // A subset of the ranked values leaves the ranks of the others valid.
    if (unrankedEntries.length === 0) return rankedEntries.map((entry) => entry.value);

    generation += 1;
    rankCount = values.length;
    return mergeSorted(rankedEntries, unrankedEntries.sort(compareKeys)).map((entry, rank) => {
      entry.rank = rank;
      entry.generation = generation;
      return entry.value;
    });
  };
}
