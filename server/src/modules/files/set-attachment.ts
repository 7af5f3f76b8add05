import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { files, type FileOwnerType } from '../../database/schema/files.ts';

interface FileOwner {
  ownerType: FileOwnerType;
  ownerId: string;
}

/**
 * Adds `fileId` to the record's files. The file must already belong to the record or be an
 * unattached upload of the actor, so that nobody gains access to another's file.
 */
export async function addAttachment(
  { transaction, building, actorId, now }: UserWriteContext,
  owner: FileOwner,
  fileId: string,
): Promise<void> {
  const ownUploadFilter = and(isNull(files.ownerId), eq(files.uploadedBy, actorId));
  const { rowCount } = await transaction
    .update(files)
    .set({ ...owner, updatedAt: now })
    .where(
      and(
        eq(files.buildingId, building.id),
        eq(files.id, fileId),
        or(eq(files.ownerId, owner.ownerId), ownUploadFilter),
      ),
    );
  if (rowCount === 0) {
    throw new NotFoundError('File', fileId);
  }
}

/** Makes `fileId` the record's only file, or leaves it none. */
export async function setAttachment(
  context: UserWriteContext,
  owner: FileOwner,
  fileId: string | null,
): Promise<void> {
  await context.transaction
    .update(files)
    .set({ ownerType: null, ownerId: null, updatedAt: context.now })
    .where(and(eq(files.ownerId, owner.ownerId), fileId ? ne(files.id, fileId) : undefined));
  if (fileId) {
    await addAttachment(context, owner, fileId);
  }
}
