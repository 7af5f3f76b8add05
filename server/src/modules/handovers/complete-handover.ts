import { eq } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { handovers } from '../../database/schema/handovers.ts';
import { users } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { setAttachment } from '../files/set-attachment.ts';
import { assertIsAdmin } from '../members/access.ts';
import { grantAdminRole, revokeAdminRole } from '../members/admin-role.ts';
import { getActingMember } from '../members/current-member.ts';
import { notifyAdminsAndResidents } from '../notifications/notify.ts';
import { assertBooksVersion } from './books-version.ts';
import { buildHandoverMessage } from './messages.ts';
import { getLastAuditEntryId } from './queries.ts';
import type { CreatedHandover } from './schemas.ts';
import type { StoredReport } from './store-report.ts';

export async function completeHandover(
  context: UserWriteContext,
  report: StoredReport,
): Promise<CreatedHandover> {
  const { transaction, building, actorId, now } = context;
  const { toUserId, reportFileId } = report;
  assertIsAdmin(await getActingMember(context));
  // Role changes are audited, so this also refuses the second of two concurrent handovers.
  assertBooksVersion(report.lastAuditEntryId, await getLastAuditEntryId(transaction, building.id));

  await grantAdminRole(context, toUserId);
  await revokeAdminRole(context, actorId);

  const { id } = getOnlyRow(
    await transaction
      .insert(handovers)
      .values({ ...report, buildingId: building.id, fromUserId: actorId, createdAt: now })
      .returning(),
  );
  await setAttachment(context, { ownerType: 'handover', ownerId: id }, reportFileId);

  const successor = getOnlyRow(
    await transaction.select().from(users).where(eq(users.id, toUserId)),
  );
  await notifyAdminsAndResidents(context, buildHandoverMessage(successor.name));

  return { id, reportFileId, createdAt: now };
}
