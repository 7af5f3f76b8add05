import { and, eq, isNull, lt } from 'drizzle-orm';
import { addSeconds, SECONDS_PER_DAY } from '../common/calendar.ts';
import { files } from '../database/schema/files.ts';
import { buildStorageKey } from '../modules/files/store-file.ts';
import type { JobContext } from './job.ts';

const RETENTION_SECONDS = 30 * SECONDS_PER_DAY;

export async function deleteUnattachedFiles({
  database,
  fileStorage,
  clock,
}: JobContext): Promise<void> {
  const cutoff = addSeconds(clock.getNow(), -RETENTION_SECONDS);
  const expiredFilter = and(isNull(files.ownerId), lt(files.updatedAt, cutoff));

  for (const { id } of await database.select({ id: files.id }).from(files).where(expiredFilter)) {
    // The filter is repeated because the file can be attached after the select.
    await database.transaction(async transaction => {
      const { rowCount } = await transaction
        .delete(files)
        .where(and(eq(files.id, id), expiredFilter));
      if (rowCount) {
        await fileStorage.deleteFile(buildStorageKey(id, 'full'));
        await fileStorage.deleteFile(buildStorageKey(id, 'thumbnail'));
      }
    });
  }
}
