/**
 * A seeded xorshift. The search draws tens of millions of numbers a second, so
 * the state sits in a typed array and every step stays in small integers.
 */
export class Random {
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    this.state[0] = Math.imul(seed + 1, 0x9e3779b1) || 1;
    for (let i = 0; i < 8; i++) this.bits();
  }

  /** Thirty random bits. */
  private bits(): number {
    let x = this.state[0];
    x ^= x << 13;
    x ^= x >>> 17;
    x ^= x << 5;
    this.state[0] = x;
    return Math.imul(x, 0x2c1b3c6d) >>> 2;
  }

  /** Strictly between 0 and 1. */
  fraction(): number {
    return (this.bits() + 0.5) / 0x40000000;
  }

  below(bound: number): number {
    return (this.fraction() * bound) | 0;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)];
  }
}
