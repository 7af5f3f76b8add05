import type { Instant } from './calendar.ts';

export interface Clock {
  getNow(): Instant;
}

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
};
