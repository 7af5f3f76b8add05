export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
}
