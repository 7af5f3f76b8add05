import type { LocalFile } from './FileStore';

export type PhotoSource = 'camera' | 'library';

/** A picked file is temporary: the system can delete it after the app exits. */
export type PickResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
}
