import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import type { AuditSnapshot } from '../../database/schema/audit.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { equalsAny } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { interruptPolls } from '../notifications/interrupt-polls.ts';
import type { ActiveMembership } from './access.ts';

function buildAuditSnapshot({ userId, role, flatId }: ActiveMembership): AuditSnapshot {
  return { userId, role, flatId };
}

/** Keeps `joinedAt`, and with it the user's inbox. */
export async function changeMembershipRole(
  context: WriteContext,
  membership: ActiveMembership,
  role: MembershipRole,
): Promise<void> {
  await context.transaction
    .update(memberships)
    .set({ role })
    .where(eq(memberships.id, membership.id));
  await recordAuditEntries(context, [
    {
      entity: 'membership',
      entityId: membership.id,
      action: 'update',
      before: buildAuditSnapshot(membership),
      after: buildAuditSnapshot({ ...membership, role }),
    },
  ]);
  await interruptPolls(context, [membership.userId]);
}

export async function deactivateMemberships(
  context: WriteContext,
  targets: ActiveMembership[],
): Promise<void> {
  const ids = targets.map(membership => membership.id);
  await context.transaction
    .update(memberships)
    .set({ active: false, endedAt: context.now })
    .where(equalsAny(memberships.id, ids));
  await recordAuditEntries(
    context,
    targets.map(membership => ({
      entity: 'membership',
      entityId: membership.id,
      action: 'delete',
      before: buildAuditSnapshot(membership),
      after: null,
    })),
  );
  await interruptPolls(
    context,
    targets.map(membership => membership.userId),
  );
}
