/** Returns a non-negative integer that depends only on `seed`. */
export function hashSeed(seed: string): number {
  return [...seed].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    7
  );
}

/** Returns the same key of `options` for the same `seed`. */
export function chooseBySeed<Key extends string>(options: Record<Key, unknown>, seed: string): Key {
  const keys = Object.keys(options) as Key[];
  return keys[hashSeed(seed) % keys.length] as Key;
}
