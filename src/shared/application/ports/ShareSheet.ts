import type { LocalFile } from './FileStore';

/** Both methods resolve also when the user cancels. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}
