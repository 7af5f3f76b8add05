import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { levies } from '../../database/schema/levies.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { voidDues } from '../dues/void-dues.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildCancellationMessage } from './messages.ts';
import { getLevy, listLevyFlats } from './queries.ts';

export async function cancelLevy(context: WriteContext, levyId: string): Promise<void> {
  const { transaction, building } = context;
  const { name, amount, dueDate } = await getLevy(transaction, building.id, levyId);
  const levyFlats = await listLevyFlats(transaction, levyId);

  await voidDues(
    context,
    levyFlats.map(flat => flat.dueId),
  );
  await transaction.delete(levies).where(eq(levies.id, levyId));

  const before = { name, amount, dueDate };
  await recordAuditEntries(context, [
    { entity: 'levy', entityId: levyId, action: 'delete', before, after: null },
  ]);
  await notifyFlatResidents(
    context,
    levyFlats.map(flat => buildCancellationMessage(flat, name)),
  );
}
