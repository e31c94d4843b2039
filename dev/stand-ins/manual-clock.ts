import { later, type Instant } from '@open-house/contract/core/time';
import type { Clock } from '../../server/src/services';

export class ManualClock implements Clock {
  constructor(private instant: Instant) {}

  now(): Instant {
    return this.instant;
  }

  set(instant: Instant): void {
    this.instant = instant;
  }

  advance(milliseconds: number): void {
    this.instant = later(this.instant, milliseconds);
  }
}
