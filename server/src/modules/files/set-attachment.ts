import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { files, type FileOwnerType } from '../../database/schema/files.ts';

/**
 * Makes `fileId` the record's only file, or leaves it none. The file must already belong to the
 * record or be an unattached upload of the actor, so that nobody gains access to another's file.
 */
export async function setAttachment(
  { transaction, building, actorId, now }: UserWriteContext,
  owner: { ownerType: FileOwnerType; ownerId: string },
  fileId: string | null,
): Promise<void> {
  const attachedFilter = eq(files.ownerId, owner.ownerId);

  await transaction
    .update(files)
    .set({ ownerType: null, ownerId: null, updatedAt: now })
    .where(and(attachedFilter, fileId ? ne(files.id, fileId) : undefined));
  if (!fileId) {
    return;
  }

  const ownUploadFilter = and(isNull(files.ownerId), eq(files.uploadedBy, actorId));
  const { rowCount } = await transaction
    .update(files)
    .set({ ...owner, updatedAt: now })
    .where(
      and(
        eq(files.buildingId, building.id),
        eq(files.id, fileId),
        or(attachedFilter, ownUploadFilter),
      ),
    );
  if (rowCount === 0) {
    throw new NotFoundError('File', fileId);
  }
}
