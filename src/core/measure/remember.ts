/** The value that `cache` holds for `key`, which is worked out the first time. */
export function remember<Key extends object, Value>(
  cache: WeakMap<Key, Value>,
  key: Key,
  workOut: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = workOut();
    cache.set(key, value);
  }
  return value;
}
