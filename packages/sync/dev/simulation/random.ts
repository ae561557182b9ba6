import { createHash } from 'node:crypto';

function formatUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** The same `name` gives the same id on every device. */
export function deriveId(name: string): string {
  return formatUuid(createHash('sha256').update(name).digest('hex'));
}

/** A reproducible random sequence: SHA-256 of the seed and a counter. */
export class Random {
  private readonly seed: number;
  private counter = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  nextId(): string {
    this.counter += 1;
    return deriveId(`${this.seed}/${this.counter}`);
  }

  /** In [0, 1). */
  nextFraction(): number {
    return parseInt(this.nextId().slice(0, 8), 16) / 2 ** 32;
  }

  /** In [minimum, maximum]. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickValue<T>(values: readonly T[]): T | undefined {
    return values[this.nextInteger(0, values.length - 1)];
  }
}
