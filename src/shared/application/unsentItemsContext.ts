import { createRequiredContext } from './createRequiredContext';

export interface UnsentItemCounter {
  /** Counts the signed-in user's items, in all buildings, that exist only on this device. */
  countUnsentItems(): Promise<number>;
}

export const [UnsentItemCounterProvider, useUnsentItemCounter] =
  createRequiredContext<UnsentItemCounter>('UnsentItemCounterProvider');
