import { randomUUID } from 'node:crypto';
import { getCalendarMonth, type Month } from '../../common/calendar.ts';
import { buildNaturalSortKey } from '../../common/natural-sort.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { insertRows } from '../../database/sql.ts';
import { ensureBlocks } from '../blocks/save-block.ts';
import { issueMaintenanceDues } from '../dues/issue-maintenance-dues.ts';
import { issueJoinCodes } from '../join-codes/issue-join-codes.ts';
import { addMembership } from '../members/add-membership.ts';
import { getUser } from '../profile/queries.ts';
import { listFlats } from './queries.ts';
import { assertFlatCount, assertStartMonth, assertUniqueFlatNumbers } from './rules.ts';
import type { NewFlats } from './schemas.ts';
import { storeInitialAmounts, type InitialAmounts } from './store-initial-amounts.ts';

type NewFlat = NewFlats['flats'][number] & InitialAmounts;

/** Adds flats with their blocks, dues and owner codes. Returns the flat ids in input order. */
export async function addFlats(
  context: UserWriteContext,
  input: { flats: NewFlat[]; startMonth?: Month },
): Promise<string[]> {
  const { transaction, building, actorId, now } = context;
  const currentMonth = getCalendarMonth(now);
  const startMonth = input.startMonth ?? currentMonth;

  const allFlats = [...(await listFlats(transaction, building.id)), ...input.flats];
  assertStartMonth(startMonth, building.startMonth, currentMonth);
  assertFlatCount(allFlats.length);
  assertUniqueFlatNumbers(allFlats);

  const actor = await getUser(transaction, actorId);
  const blockNames = input.flats.flatMap(flat => flat.blockName ?? []);
  const blockIds = await ensureBlocks(context, blockNames);
  const newFlats = input.flats.map(
    ({ blockName, number, ownerName, ownerPhone, isOwnFlat, ...flat }) => ({
      id: randomUUID(),
      buildingId: building.id,
      blockId: blockName ? blockIds.get(blockName.toLowerCase()) : null,
      number,
      sortKey: buildNaturalSortKey(number),
      ownerName: ownerName ?? (isOwnFlat ? actor.name : null),
      ownerPhone: ownerPhone ?? (isOwnFlat ? actor.phone : null),
      startMonth,
      createdAt: now,
      isOwnFlat,
      dueAmount: flat.dueAmount,
      openingBalance: flat.openingBalance,
    }),
  );
  await insertRows(transaction, flats, newFlats);
  await storeInitialAmounts(context, newFlats, startMonth);

  for (const flat of newFlats.filter(({ isOwnFlat }) => isOwnFlat)) {
    await addMembership(context, { userId: actorId, role: 'owner', flatId: flat.id });
  }
  await issueJoinCodes(
    context,
    newFlats
      .filter(flat => !(flat.isOwnFlat && flat.ownerPhone === actor.phone))
      .map(flat => ({ role: 'owner', flatId: flat.id, phone: flat.ownerPhone })),
  );

  const flatIds = newFlats.map(flat => flat.id);
  await issueMaintenanceDues(context, { firstMonth: startMonth, flatIds });
  return flatIds;
}
