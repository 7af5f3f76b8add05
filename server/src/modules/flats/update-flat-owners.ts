import { sql } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { issueJoinCodes } from '../join-codes/issue-join-codes.ts';
import type { Flat, OwnerChange } from './schemas.ts';

interface OwnerUpdate extends Pick<Flat, 'ownerName' | 'ownerPhone'> {
  stored: Pick<Flat, 'id' | 'ownerPhone'>;
  ownerChange?: OwnerChange;
}

const hasPreviousOwner = sql`flats.owner_phone is not null or exists (
  select from memberships join users on users.id = memberships.user_id
  where memberships.building_id = flats.building_id and memberships.flat_id = flats.id
    and memberships.role = 'owner' and users.phone is distinct from source.phone
)`;

const isOwnerReplaced = sql`flats.owner_phone is distinct from source.phone
  and coalesce(source.change = 'new_owner', ${hasPreviousOwner})`;

/** For any number of flats. A changed `ownerPhone` replaces the unused code of the previous number. */
export async function updateFlatOwners(
  context: UserWriteContext,
  changes: OwnerUpdate[],
): Promise<void> {
  const { transaction, building, now } = context;
  const rows = changes.map(({ stored, ownerName, ownerPhone, ownerChange }) => ({
    id: stored.id,
    name: ownerName,
    phone: ownerPhone,
    change: ownerChange,
  }));
  const source = sql`json_to_recordset(${JSON.stringify(rows)}) as source (id uuid, name text, phone text, change text)`;

  await transaction.execute(sql`
    delete from join_codes using flats, ${source}
    where join_codes.building_id = ${building.id} and join_codes.flat_id = source.id
      and join_codes.role = 'owner' and join_codes.used_at is null
      and flats.id = source.id and flats.owner_phone is distinct from source.phone
      and join_codes.phone is not distinct from flats.owner_phone
  `);
  await transaction.execute(sql`
    update flats set owner_name = source.name, owner_phone = source.phone,
      owner_replaced_at = case when ${isOwnerReplaced} then ${now} else owner_replaced_at end
    from ${source}
    where flats.building_id = ${building.id} and flats.id = source.id
  `);
  await issueJoinCodes(
    context,
    changes
      .filter(({ stored, ownerPhone }) => ownerPhone !== stored.ownerPhone)
      .map(({ stored, ownerPhone }) => ({ role: 'owner', flatId: stored.id, phone: ownerPhone })),
  );
}
