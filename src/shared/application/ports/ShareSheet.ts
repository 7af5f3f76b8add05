export interface ShareSheet {
  /** Resolves also when the user cancels. */
  shareText(message: string): Promise<void>;
}
