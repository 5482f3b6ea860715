/** Returns a uniformly distributed number in [0, 1). */
export type RandomSource = () => number;

/** Xorshift32. Integer arithmetic gives every JavaScript engine the same sequence for `seed`. */
export function createRandomSource(seed: number): RandomSource {
  // Hashing decorrelates consecutive seeds. The state must not be zero.
  const hash = Math.imul(seed + 1, 0x9e3779b1);
  let state = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 4294967296;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}
