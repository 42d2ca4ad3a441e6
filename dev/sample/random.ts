/** Returns a value in [0, 1). */
export type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The seed is hashed first, so consecutive seeds give unrelated sequences. */
export function createRandom(seed: number): Random {
  let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1) * 1e13) % (MODULUS - 1));
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickBetween(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
