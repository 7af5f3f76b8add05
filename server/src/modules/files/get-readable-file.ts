import { and, eq } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { files, type FileOwnerType, type FileRow } from '../../database/schema/files.ts';
import { canReadBill } from '../expenses/access.ts';
import { canReadHandover } from '../handovers/access.ts';
import type { Member } from '../members/access.ts';
import { canReadRequest } from '../requests/access.ts';

type ReadRule = (
  executor: QueryExecutor,
  member: Member,
  ownerId: string,
  fileId: string,
) => Promise<boolean> | boolean;

const READ_RULES: Record<FileOwnerType, ReadRule> = {
  contract: (_executor, member) => member.role === 'admin',
  expense: canReadBill,
  handover: canReadHandover,
  request: canReadRequest,
};

async function canReadFile(
  executor: QueryExecutor,
  member: Member,
  file: FileRow,
): Promise<boolean> {
  return file.ownerType && file.ownerId
    ? READ_RULES[file.ownerType](executor, member, file.ownerId, file.id)
    : file.uploadedBy === member.userId;
}

export async function getReadableFile(
  executor: QueryExecutor,
  member: Member,
  fileId: string,
): Promise<FileRow> {
  const [file] = await executor
    .select()
    .from(files)
    .where(and(eq(files.buildingId, member.buildingId), eq(files.id, fileId)));
  if (!file || !(await canReadFile(executor, member, file))) {
    throw new NotFoundError('File', fileId);
  }
  return file;
}
