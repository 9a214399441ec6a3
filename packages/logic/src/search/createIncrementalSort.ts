import { getOrCreate } from '../getOrCreate';

/** Each splice moves the rest of the array, so more changes than this are applied by one sort. */
const MAX_SPLICE_COUNT = 200;

interface ArrayChanges<Value> {
  removedValues: Value[];
  addedValues: Value[];
}

/** Skips the common suffix and compares the rest by index. A value that moved is in both lists. */
function diffArrays<Value extends object>(
  previous: readonly Value[],
  next: readonly Value[],
): ArrayChanges<Value> {
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (previousEnd > 0 && nextEnd > 0 && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  const changes: ArrayChanges<Value> = { removedValues: [], addedValues: [] };
  for (let index = 0; index < previousEnd || index < nextEnd; index += 1) {
    const previousValue = index < previousEnd ? previous[index] : undefined;
    const nextValue = index < nextEnd ? next[index] : undefined;
    if (previousValue === nextValue) continue;
    if (previousValue) changes.removedValues.push(previousValue);
    if (nextValue) changes.addedValues.push(nextValue);
  }
  return changes;
}

function compareKeys(left: { key: string }, right: { key: string }): number {
  if (left.key < right.key) return -1;
  return left.key === right.key ? 0 : 1;
}

/**
 * Creates a sort of distinct immutable objects by the code units of `createKey(value)`. A small
 * change is spliced into the previous result, so unchanged values are compared only by identity.
 */
export function createIncrementalSort<Value extends object>(
  createKey: (value: Value) => string,
): (values: readonly Value[]) => Value[] {
  const keysByValue = new WeakMap<Value, string>();
  const getKey = (value: Value): string => getOrCreate(keysByValue, value, createKey);
  let lastValues: readonly Value[] = [];
  let sortedValues: Value[] = [];

  function insertValue(value: Value): void {
    const key = getKey(value);
    let low = 0;
    let high = sortedValues.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (getKey(sortedValues[middle] ?? value) <= key) low = middle + 1;
      else high = middle;
    }
    sortedValues.splice(low, 0, value);
  }

  function sortAllValues(values: readonly Value[]): Value[] {
    return values
      .map((value) => ({ value, key: getKey(value) }))
      .sort(compareKeys)
      .map((entry) => entry.value);
  }

  return (values) => {
    const changes = diffArrays(lastValues, values);
    const removedValues = new Set(changes.removedValues);
    const addedValues = changes.addedValues.filter((value) => !removedValues.delete(value));
    if (removedValues.size + addedValues.length > MAX_SPLICE_COUNT) {
      sortedValues = sortAllValues(values);
    } else {
      for (const value of removedValues) sortedValues.splice(sortedValues.indexOf(value), 1);
      addedValues.forEach(insertValue);
    }
    lastValues = values.slice();
    return sortedValues.slice();
  };
}
