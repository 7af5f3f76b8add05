import { randomUUID } from 'node:crypto';
import { ServiceUnavailableError } from '../../common/errors.ts';
import { files } from '../../database/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Member } from '../members/access.ts';
import type { FileVariant, StoredFile } from './schemas.ts';

export interface FileContent {
  contentType: StoredFile['contentType'];
  full: Buffer;
  thumbnail?: Buffer;
}

export function buildStorageKey(fileId: string, variant: FileVariant): string {
  return `${fileId}.${variant}`;
}

/** Inserts the row first, so that the job that deletes unattached files also finds a partial write. */
export async function storeFile(
  { database, fileStorage, clock }: Dependencies,
  { buildingId, userId }: Member,
  { contentType, full, thumbnail }: FileContent,
): Promise<StoredFile> {
  const file = { id: randomUUID(), contentType, byteCount: full.length };
  await database
    .insert(files)
    .values({ ...file, buildingId, uploadedBy: userId, updatedAt: clock.getNow() });

  try {
    await fileStorage.writeFile(buildStorageKey(file.id, 'full'), full);
    if (thumbnail) {
      await fileStorage.writeFile(buildStorageKey(file.id, 'thumbnail'), thumbnail);
    }
  } catch (error) {
    throw new ServiceUnavailableError(
      'file_storage_failed',
      `File ${file.id} was not written`,
      error,
    );
  }
  return file;
}
