import type { Instant } from '../../src/common/calendar.ts';
import type { Clock } from '../../src/common/clock.ts';

/** Advances with the system clock, from whichever instant it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getNow(): Instant {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  setNow(now: Instant): void {
    this.offsetMs = Date.parse(now) - Date.now();
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}
