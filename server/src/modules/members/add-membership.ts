import type { WriteContext } from '../../database/building-transaction.ts';
import { memberships } from '../../database/schema/members.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { determineFlatTenure, type NewMembership } from './flat-tenure.ts';

export async function addMembership(
  context: WriteContext,
  membership: NewMembership,
): Promise<void> {
  const tenure = await determineFlatTenure(context, membership);
  const { id } = getOnlyRow(
    await context.transaction
      .insert(memberships)
      .values({ ...membership, ...tenure, buildingId: context.building.id, joinedAt: context.now })
      .returning({ id: memberships.id }),
  );

  await recordAuditEntries(context, [
    { entity: 'membership', entityId: id, action: 'create', before: null, after: membership },
  ]);
}
