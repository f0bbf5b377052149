const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface SeededRandom {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** A Lehmer generator for artwork: one `seed` always gives the same sequence. */
export function createSeededRandom(seed: string): SeededRandom {
  const hash = [...seed].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % MODULUS,
    1,
  );
  // The generator is linear, so the sine decorrelates consecutive IDs.
  let state = Math.ceil(Math.abs(Math.sin(hash)) * (MODULUS - 1));

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  return {
    getNumber,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))] ?? items[0],
  };
}
