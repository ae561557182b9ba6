import { REQUEST_TIMEOUT_MS } from '@chalkline/api';

/** A request this fast would still be well within the timeout at twice the size. */
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/** The number of rows in a request: halved when one is too large, doubled when one is fast. */
export class AdaptiveLimit {
  value: number;
  private readonly maximum: number;

  constructor(maximum: number) {
    this.maximum = maximum;
    this.value = maximum;
  }

  get isReduced(): boolean {
    return this.value < this.maximum;
  }

  recordFailure(rowCount: number): void {
    this.value = Math.ceil(rowCount / 2);
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.value = Math.min(this.value * 2, this.maximum);
  }
}
