import { eq } from 'drizzle-orm';
import type { Instant } from '../common/calendar.ts';
import type { Clock } from '../common/clock.ts';
import { KeyedMutex } from '../common/keyed-mutex.ts';
import type { Database, Transaction } from './connection.ts';
import { buildings, type BuildingRow } from './schema/buildings.ts';
import { getOnlyRow } from './sql.ts';

/** A transaction that holds the row lock of `building`. `actorId` is null in a scheduled job. */
export interface WriteContext<ActorId extends string | null = string | null> {
  transaction: Transaction;
  building: BuildingRow;
  actorId: ActorId;
  now: Instant;
  /** The caller enqueues the delivery of the transaction's notifications after it commits. */
  isDeliveryDeferred?: boolean;
}

export type UserWriteContext = WriteContext<string>;

/** Writers queue here without a connection, so that one locked building cannot exhaust the pool. */
const buildingMutex = new KeyedMutex();

/** Serializes a building's writes, which orders its receipt numbers, allocations and roles. */
export function runBuildingTransaction<ActorId extends string | null, Result>(
  { database, clock }: { database: Database; clock: Clock },
  { buildingId, actorId }: { buildingId: string; actorId: ActorId },
  write: (context: WriteContext<ActorId>) => Promise<Result>,
): Promise<Result> {
  return buildingMutex.runExclusive(buildingId, () =>
    database.transaction(async transaction => {
      const rows = await transaction
        .select()
        .from(buildings)
        .where(eq(buildings.id, buildingId))
        .for('no key update');

      return write({ transaction, building: getOnlyRow(rows), actorId, now: clock.getNow() });
    }),
  );
}
