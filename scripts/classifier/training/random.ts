import { createHash } from 'node:crypto';

export interface Random {
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  getBytes: (length: number) => Uint8Array;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function getNumber(min: number, max: number): number {
    drawCount += 1;
    const bits = createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE();
    return min + (bits / 2 ** 32) * (max - min);
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    getBytes: (length) =>
      createHash('shake128', { outputLength: length })
        .update(String(getNumber(0, 1)))
        .digest(),
    pickItem: (items) => {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) {
        throw new Error('items is empty');
      }
      return item;
    },
  };
}
