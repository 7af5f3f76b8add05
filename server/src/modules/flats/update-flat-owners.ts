import { sql } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { issueJoinCodes } from '../join-codes/issue-join-codes.ts';
import type { Flat } from './schemas.ts';

interface OwnerChange extends Pick<Flat, 'ownerName' | 'ownerPhone'> {
  stored: Pick<Flat, 'id' | 'ownerPhone'>;
}

/** For any number of flats. A changed `ownerPhone` replaces the unused code of the previous number. */
export async function updateFlatOwners(
  context: UserWriteContext,
  changes: OwnerChange[],
): Promise<void> {
  const { transaction, building } = context;
  const rows = changes.map(({ stored, ownerName, ownerPhone }) => ({
    id: stored.id,
    name: ownerName,
    phone: ownerPhone,
  }));
  const source = sql`json_to_recordset(${JSON.stringify(rows)}) as source (id uuid, name text, phone text)`;

  await transaction.execute(sql`
    delete from join_codes using flats, ${source}
    where join_codes.building_id = ${building.id} and join_codes.flat_id = source.id
      and join_codes.role = 'owner' and join_codes.used_at is null
      and flats.id = source.id and flats.owner_phone is distinct from source.phone
      and join_codes.phone is not distinct from flats.owner_phone
  `);
  await transaction.execute(sql`
    update flats set owner_name = source.name, owner_phone = source.phone from ${source}
    where flats.building_id = ${building.id} and flats.id = source.id
  `);
  await issueJoinCodes(
    context,
    changes
      .filter(({ stored, ownerPhone }) => ownerPhone !== stored.ownerPhone)
      .map(({ stored, ownerPhone }) => ({ role: 'owner', flatId: stored.id, phone: ownerPhone })),
  );
}
