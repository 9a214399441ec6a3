import { getOrCreate } from '../getOrCreate';

/** Creates a function that maps an array of immutable objects, calling `mapValue` once per object. */
export function createCachedMapper<Value extends object, Result>(
  mapValue: (value: Value) => Result,
): (values: readonly Value[]) => readonly Result[] {
  const resultsByValue = new WeakMap<Value, Result>();
  let lastValues: readonly Value[] = [];
  let lastResults: readonly Result[] = [];

  return (values) => {
    // One edit, insertion or deletion leaves each other value at its distance from either end of
    // the array. Checking those two indexes is much cheaper than a WeakMap lookup.
    const offset = lastValues.length - values.length;
    lastResults = values.map((value, index) => {
      const lastIndex = lastValues[index] === value ? index : Math.max(index + offset, 0);
      const lastResult = lastValues[lastIndex] === value ? lastResults[lastIndex] : undefined;
      return lastResult ?? getOrCreate(resultsByValue, value, mapValue);
    });
    lastValues = values.slice();
    return lastResults;
  };
}
