import { haveSameItems } from './collections';

type PlainObject = Record<string, unknown>;

/**
 * Returns a value equal to `next` in which every part that equals the same part of `previous` is
 * that very object. Array items are matched by their `key` property, or else by index.
 */
export function reuseEqualParts<Value>(previous: unknown, next: Value): Value {
  if (previous === next || !isObject(previous) || !isObject(next)) return next;
  if (Array.isArray(next)) {
    return Array.isArray(previous) ? (reuseItems(previous, next) as Value) : next;
  }
  return reuseProperties(previous, next) as Value;
}

export function isDeepEqual(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;
  if (Array.isArray(a) && Array.isArray(b)) {
    return (
      a.length === b.length &&
      a.every((item, index) => item === b[index] || isDeepEqual(item, b[index]))
    );
  }
  let propertyCount = 0;
  for (const name in a) {
    if (a[name] !== b[name] && !isDeepEqual(a[name], b[name])) return false;
    if (a[name] === undefined && !(name in b)) return false;
    propertyCount++;
  }
  return propertyCount === Object.keys(b).length;
}

function reuseItems(previous: unknown[], next: unknown[]): unknown[] {
  let previousByKey: Map<unknown, unknown> | undefined;
  const items = next.map((item, index) => {
    if (item === previous[index]) return item;
    const key = getKey(item);
    if (key === getKey(previous[index])) return reuseEqualParts(previous[index], item);
    previousByKey ??= new Map(previous.map((other) => [getKey(other), other]));
    return reuseEqualParts(previousByKey.get(key), item);
  });
  return haveSameItems(items, previous) ? previous : items;
}

function reuseProperties(previous: PlainObject, next: PlainObject): PlainObject {
  const names = Object.keys(next);
  let isEqual = names.length === Object.keys(previous).length;
  let result = next;
  for (const name of names) {
    if (previous[name] === next[name]) continue;
    const value = reuseEqualParts(previous[name], next[name]);
    if (value !== previous[name]) isEqual = false;
    if (value !== next[name]) result = { ...result, [name]: value };
  }
  return isEqual ? previous : result;
}

function getKey(item: unknown): unknown {
  return isObject(item) ? item.key : undefined;
}

function isObject(value: unknown): value is PlainObject {
  return typeof value === 'object' && value !== null;
}
