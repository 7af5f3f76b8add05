import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { equalsAny } from '../../database/sql.ts';
import { listFlats } from '../flats/queries.ts';
import type { Flat } from '../flats/schemas.ts';

/** Throws `NotFoundError` unless every id in `flatIds` is a flat of the building. */
export async function getFlats(
  { transaction, building }: { transaction: QueryExecutor; building: { id: string } },
  flatIds: string[],
): Promise<Flat[]> {
  const foundFlats = await listFlats(transaction, building.id, equalsAny(flats.id, flatIds));
  const foundIds = new Set(foundFlats.map(flat => flat.id));
  const missingId = flatIds.find(flatId => !foundIds.has(flatId));
  if (missingId) {
    throw new NotFoundError('Flat', missingId);
  }
  return foundFlats;
}
