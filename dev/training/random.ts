import { mix } from '@/core/reading/text/hash';

/** A seeded source of chance, so that the same corpus gives the same weights. */
export class Random {
  private count = 0;

  constructor(private readonly seed: number) {}

  next(): number {
    return (mix(mix(this.seed, this.count++), 1) >>> 0) / 2 ** 32;
  }

  below(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  pick<Thing>(things: readonly Thing[]): Thing {
    return things[this.below(things.length)] as Thing;
  }

  shuffled<Thing>(things: readonly Thing[]): Thing[] {
    return things
      .map((thing) => ({ thing, place: this.next() }))
      .sort((left, right) => left.place - right.place)
      .map(({ thing }) => thing);
  }
}
