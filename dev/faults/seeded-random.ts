import { createHash } from 'node:crypto';

export class EmptyListError extends Error {
  override readonly name = 'EmptyListError';
}

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent generator, so that the draws of one step do not shift later steps. */
  forkGenerator(): SeededRandom {
    return new SeededRandom(`${this.seed}/${this.drawCount++}`);
  }

  /** `min` and `max` are inclusive. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new EmptyListError('items is empty');
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  /** Yields without end. Each cycle has every item `weight` times, in a new random order. */
  *cycleWeighted<Item>(entries: readonly [item: Item, weight: number][]): Generator<Item> {
    while (true) {
      const items = entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item));
      while (items.length > 0) yield* items.splice(this.drawInteger(0, items.length - 1), 1);
    }
  }
}
