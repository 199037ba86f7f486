/**
 * Calls `createValue` once for each key. A query that runs after every commit is prepared this way
 * for each `Orm`, because Drizzle takes longer to build its SQL than SQLite takes to run it.
 */
export function memoizeByObject<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
