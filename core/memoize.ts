import { haveSameItems } from './collections';
import { isDeepEqual } from './structural-sharing';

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

/** Like React's `useMemo`. Unlike a cache per document, it does not grow with the undo history. */
export function createLatestValueCache<Value>() {
  const getCachedValue = createDependencyCache<Value>();
  const owner = {};
  return (dependencies: readonly unknown[], compute: () => Value) =>
    getCachedValue(owner, dependencies, compute);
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

/**
 * Remembers the latest result for each `owner`, and returns it while `input` stays deeply equal. An
 * edit then recomputes only the controls near the one that changed.
 */
export function memoizePerOwner<Input, Result>(compute: (input: Input) => Result) {
  const cache = new WeakMap<object, { input: Input; result: Result }>();
  return (owner: object, input: Input): Result => {
    const entry = cache.get(owner);
    const result = entry && isDeepEqual(entry.input, input) ? entry.result : compute(input);
    cache.set(owner, { input, result });
    return result;
  };
}
