import type { PickResult } from './PhotoPicker';

export interface DocumentPicker {
  /** `any` is for spreadsheets, whose declared types are unreliable. */
  pickDocument(kind: 'pdf' | 'any'): Promise<PickResult>;
}
