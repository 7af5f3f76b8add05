import { eq, ne } from 'drizzle-orm';
import { ConflictError } from '../../common/errors.ts';
import { buildNaturalSortKey } from '../../common/natural-sort.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { getBlock } from '../blocks/queries.ts';
import { ensureBlocks } from '../blocks/save-block.ts';
import { assertCodeIsRedeemable } from '../join-codes/role-conflict.ts';
import { getFlat, listFlats } from './queries.ts';
import { assertUniqueFlatNumbers } from './rules.ts';
import type { Flat, FlatChanges } from './schemas.ts';
import { updateFlatOwners } from './update-flat-owners.ts';

export function assertFlatIsActive(flat: Flat): void {
  if (flat.archived) {
    throw new ConflictError('flat_archived', `Flat ${flat.id} is archived`);
  }
}

/** A changed `ownerPhone` replaces the unused code of the previous number. */
export async function updateFlat(
  context: UserWriteContext,
  flatId: string,
  changes: FlatChanges,
): Promise<Flat> {
  const { transaction, building } = context;
  const flat = await getFlat(transaction, building.id, flatId);
  assertFlatIsActive(flat);
  const { blockId, number, ownerName, ownerPhone, ownerChange } = { ...flat, ...changes };

  const block = blockId ? await getBlock(transaction, building.id, blockId) : null;
  const otherFlats = await listFlats(transaction, building.id, ne(flats.id, flatId));
  assertUniqueFlatNumbers([...otherFlats, { blockName: block?.name, number }]);
  if (ownerPhone && ownerPhone !== flat.ownerPhone) {
    await assertCodeIsRedeemable(context, { role: 'owner', flatId, phone: ownerPhone });
  }

  if (block?.archived) {
    await ensureBlocks(context, [block.name]);
  }
  await transaction
    .update(flats)
    .set({ blockId, number, sortKey: buildNaturalSortKey(number) })
    .where(eq(flats.id, flatId));
  await updateFlatOwners(context, [{ stored: flat, ownerName, ownerPhone, ownerChange }]);

  return getFlat(transaction, building.id, flatId);
}
