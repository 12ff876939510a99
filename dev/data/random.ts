const UINT32_RANGE = 2 ** 32;

/** A pseudorandom generator: one seed always gives the same sequence. */
export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat(): number;
  /** Returns an integer in [min, max]. */
  nextInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  nextBoolean(probability: number): boolean;
  /** Returns a version 4 UUID. */
  nextUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  let state = seed;

  // The public-domain Mulberry32 algorithm.
  function nextUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  }

  function nextFloat(): number {
    return nextUint32() / UINT32_RANGE;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  function nextHex(digitCount: number): string {
    return nextUint32().toString(16).padStart(8, '0').slice(0, digitCount);
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    nextUuid: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(4)}${nextHex(8)}`,

    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
