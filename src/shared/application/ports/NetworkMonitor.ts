export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: () => void) => () => void;
}
