import { isJsonObject } from './json';

/** Returns `target` itself when `changes` alters no value, so the edit records no undo step. */
export function applyChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  const keys = Object.keys(changes) as (keyof Target)[];
  return keys.some((key) => changes[key] !== target[key]) ? { ...target, ...changes } : target;
}

/** Like `applyChanges`, but a replaced point or rectangle keeps its unknown fields. */
export function mergeChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  const mergedChanges = { ...changes };
  for (const key of Object.keys(changes) as (keyof Target)[]) {
    const [current, next] = [target[key], changes[key]];
    if (current !== next && isJsonObject(current) && isJsonObject(next)) {
      mergedChanges[key] = { ...current, ...next };
    }
  }
  return applyChanges(target, mergedChanges);
}

/** Like `map`, but returns `items` itself when every item keeps its identity. */
export function mapPreservingIdentity<Item>(
  items: Item[],
  transform: (item: Item) => Item,
): Item[] {
  const result = items.map(transform);
  return result.some((item, index) => item !== items[index]) ? result : items;
}

export function updateEntity<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  changes: Partial<Entity>,
): Entity[] {
  return mapPreservingIdentity(entities, (entity) =>
    entity.id === id ? applyChanges(entity, changes) : entity,
  );
}

export function omitKeys<Target extends object>(target: Target, keys: readonly string[]): Target {
  if (!keys.some((key) => key in target)) return target;
  return Object.fromEntries(
    Object.entries(target).filter(([key]) => !keys.includes(key)),
  ) as Target;
}

export function filterPreservingIdentity<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  return items.every(predicate) ? items : items.filter(predicate);
}
