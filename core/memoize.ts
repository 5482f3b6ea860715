import { haveSameItems } from './collections';

/** Caches `compute` per argument identity, which is sound because documents are immutable. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Like React's `useMemo`, with one cached value for each `owner`. */
export function createDependencyCache<Value>() {
  const cache = new WeakMap<object, { dependencies: readonly unknown[]; value: Value }>();
  return (owner: object, dependencies: readonly unknown[], compute: () => Value): Value => {
    const entry = cache.get(owner);
    if (entry && haveSameItems(entry.dependencies, dependencies)) return entry.value;
    const value = compute();
    cache.set(owner, { dependencies, value });
    return value;
  };
}
