import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const MAX_SEED = 2 ** 31 - 1;

/** A seeded source of choices. */
export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  /** True in `percent` of all calls. */
  rollPercent(percent: number): boolean {
    return this.getInteger(1, 100) <= percent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }

  /** An independent source, so that the order in which concurrent actors draw does not change their choices. */
  fork(): Random {
    return new Random(this.getInteger(0, MAX_SEED));
  }
}
