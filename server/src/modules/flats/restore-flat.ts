import { eq } from 'drizzle-orm';
import { getCalendarMonth } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { ensureBlocks } from '../blocks/save-block.ts';
import { issueMaintenanceDues } from '../dues/issue-maintenance-dues.ts';
import { issueJoinCodes } from '../join-codes/issue-join-codes.ts';
import { hasListedOwnerJoined } from '../join-codes/queries.ts';
import { describeArchiveChange } from './audited-changes.ts';
import { getFlat } from './queries.ts';
import type { Flat } from './schemas.ts';

/** Billing resumes in the current month. The months spent in the archive stay unbilled. */
export async function restoreFlat(context: UserWriteContext, flatId: string): Promise<Flat> {
  const { transaction, building, now } = context;
  const flat = await getFlat(transaction, building.id, flatId);
  if (!flat.archived) {
    return flat;
  }

  await ensureBlocks(context, flat.blockName ? [flat.blockName] : []);
  await transaction.update(flats).set({ archived: false }).where(eq(flats.id, flatId));
  await recordAuditEntries(context, [describeArchiveChange(flat, false)]);
  await issueMaintenanceDues(context, { firstMonth: getCalendarMonth(now), flatIds: [flatId] });

  if (!(await hasListedOwnerJoined(transaction, flatId))) {
    await issueJoinCodes(context, [{ role: 'owner', flatId, phone: flat.ownerPhone }]);
  }
  return { ...flat, archived: false };
}
