import { BadRequestError, ConflictError, NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import type { HandoverRow } from '../../database/schema/handovers.ts';
import { readSnapshot } from '../../database/snapshot.ts';
import type { Dependencies } from '../../dependencies.ts';
import { storeFile } from '../files/store-file.ts';
import type { Member } from '../members/access.ts';
import { listBuildingMembers } from '../members/queries.ts';
import { UNNAMED_MEMBER_LABEL } from '../reports/labels.ts';
import type { PdfDocument } from '../reports/pdf/document.ts';
import type { Renderer } from '../reports/renderer.ts';
import { assertBooksVersion } from './books-version.ts';
import { buildHandoverDocument, type PartyNames } from './handover-document.ts';
import { loadHandoverBooks } from './load-books.ts';
import type { NewHandover } from './schemas.ts';

export type StoredReport = Pick<
  HandoverRow,
  'toUserId' | 'reportFileId' | 'closingBalance' | 'lastAuditEntryId'
>;

/** Refuses a successor who cannot become an admin, before any rendering. */
async function getPartyNames(
  executor: QueryExecutor,
  { buildingId, userId }: Member,
  toUserId: string,
): Promise<PartyNames> {
  if (toUserId === userId) {
    throw new BadRequestError('handover_to_self', `toUserId ${toUserId} is the caller`);
  }

  const members = await listBuildingMembers(executor, buildingId);
  const successor = members.find(member => member.userId === toUserId);
  if (!successor) {
    throw new NotFoundError('Member', toUserId);
  }
  if (successor.role === 'caretaker') {
    throw new ConflictError('member_is_caretaker', `toUserId ${toUserId} is a caretaker`);
  }

  return {
    fromName: members.find(member => member.userId === userId)?.name ?? UNNAMED_MEMBER_LABEL,
    toName: successor.name ?? UNNAMED_MEMBER_LABEL,
  };
}

/** The file stays unattached until `completeHandover`, so a job deletes it if that fails. */
export async function storeHandoverReport(
  dependencies: Dependencies & { renderPdf: Renderer<PdfDocument> },
  member: Member,
  { toUserId, booksVersion }: NewHandover,
): Promise<StoredReport> {
  const { database, clock, renderPdf } = dependencies;
  const now = clock.getNow();
  const partyNames = await getPartyNames(database, member, toUserId);
  const books = await readSnapshot(database, snapshot =>
    loadHandoverBooks(snapshot, member.buildingId, now),
  );
  if (booksVersion !== undefined) {
    assertBooksVersion(booksVersion, books.lastAuditEntryId);
  }

  const bytes = await renderPdf(buildHandoverDocument(books, partyNames, now));
  const file = await storeFile(dependencies, member, {
    contentType: 'application/pdf',
    full: bytes,
  });

  const { closingBalance, lastAuditEntryId } = books;
  return { toUserId, reportFileId: file.id, closingBalance, lastAuditEntryId };
}
