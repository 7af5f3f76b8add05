import { and, eq, not } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getCalendarDate, getMonthOfDate } from '../../common/calendar.ts';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { levies } from '../../database/schema/levies.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { getBlock } from '../blocks/queries.ts';
import { addDues } from '../dues/add-dues.ts';
import { getFlats } from '../dues/get-flats.ts';
import { listFlats } from '../flats/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildLevyMessage } from './messages.ts';
import { getLevy } from './queries.ts';
import type { Levy, NewLevy } from './schemas.ts';

async function listChargedFlats(
  context: WriteContext,
  { blockId, flatIds }: NewLevy,
): Promise<Flat[]> {
  const { transaction, building } = context;
  if (flatIds) {
    return getFlats(context, flatIds);
  }

  const block = blockId ? await getBlock(transaction, building.id, blockId) : undefined;
  return listFlats(
    transaction,
    building.id,
    and(not(flats.archived), block && eq(flats.blockId, block.id)),
  );
}

function assertChargeableFlats(chargedFlats: Flat[]): void {
  if (chargedFlats.length === 0) {
    throw new BadRequestError('levy_without_flats', 'The levy applies to no flat');
  }
  const archivedFlat = chargedFlats.find(flat => flat.archived);
  if (archivedFlat) {
    throw new ConflictError('flat_archived', `Flat ${archivedFlat.id} is archived`);
  }
}

/** The dues go on the month of a past `dueDate`, and otherwise on the current month. */
export async function createLevy(context: WriteContext, newLevy: NewLevy): Promise<Levy> {
  const { transaction, building, now } = context;
  const { name, amount, dueDate } = newLevy;
  if (getMonthOfDate(dueDate) < building.startMonth) {
    throw new BadRequestError(
      'date_before_start_month',
      `dueDate ${dueDate} is before the building's startMonth ${building.startMonth}`,
    );
  }
  const chargedFlats = await listChargedFlats(context, newLevy);
  assertChargeableFlats(chargedFlats);

  const id = randomUUID();
  const after = { name, amount, dueDate };
  await transaction
    .insert(levies)
    .values({ ...after, id, buildingId: building.id, createdAt: now });
  const today = getCalendarDate(now);
  const month = getMonthOfDate(dueDate < today ? dueDate : today);
  const due = { kind: 'levy', levyId: id, month, amount, dueDate } as const;
  await addDues(
    context,
    chargedFlats.map(flat => ({ ...due, flatId: flat.id })),
  );

  await recordAuditEntries(context, [
    { entity: 'levy', entityId: id, action: 'create', before: null, after },
  ]);
  await notifyFlatResidents(
    context,
    chargedFlats.map(flat => buildLevyMessage(flat, newLevy, today)),
  );
  return getLevy(transaction, building.id, id);
}
