interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the value of `key` in a Map or WeakMap, storing `createValue(key)` on a miss. */
export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}
