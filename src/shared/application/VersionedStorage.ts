import type { KeyValueStorage } from './ports/KeyValueStorage';

/** Stores JSON values together with the version of their format. */
export class VersionedStorage<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly formatVersion: number,
  ) {}

  /** Returns null for a value that is corrupt or has another version, and leaves it stored. */
  async getValue(key: string): Promise<Value | null> {
    const text = await this.storage.getItem(key);
    try {
      const record = JSON.parse(text ?? 'null');
      return record?.formatVersion === this.formatVersion ? record.value : null;
    } catch {
      return null;
    }
  }

  setValue(key: string, value: Value): Promise<void> {
    return this.storage.setItem(key, JSON.stringify({ formatVersion: this.formatVersion, value }));
  }
}
