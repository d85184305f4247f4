import { createHash } from 'node:crypto';

import { invariant, sortBy } from 'es-toolkit';

/** Returns a UUID that depends only on `name`. */
export function createDemoId(name: string): string {
  const hex = createHash('md5').update(name).digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/** A pseudorandom sequence that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  getFraction(): number {
    this.drawCount += 1;
    return (
      createHash('md5').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() / 2 ** 32
    );
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    invariant(item !== undefined, 'items is empty');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const entries = items.map((item) => ({ item, sortKey: this.getFraction() }));
    return sortBy(entries, ['sortKey']).map(({ item }) => item);
  }
}
