import type { WriteContext } from '../../database/building-transaction.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';

export async function addMembership(
  context: WriteContext,
  membership: { userId: string; role: MembershipRole; flatId: string | null },
): Promise<void> {
  const { id } = getOnlyRow(
    await context.transaction
      .insert(memberships)
      .values({ ...membership, buildingId: context.building.id, joinedAt: context.now })
      .returning({ id: memberships.id }),
  );

  await recordAuditEntries(context, [
    { entity: 'membership', entityId: id, action: 'create', before: null, after: membership },
  ]);
}
