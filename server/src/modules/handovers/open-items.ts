import { and, eq, getTableColumns, gte, inArray, isNull, not, or } from 'drizzle-orm';
import type { CalendarDate } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { claims } from '../../database/schema/claims.ts';
import { contracts } from '../../database/schema/contracts.ts';
import { requests, type RequestRow } from '../../database/schema/requests.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { flatLabel } from '../flats/queries.ts';
import { listContractItems, type ContractItem } from '../reports/queries/records.ts';

/** What the next admin takes over besides the accounts. */
export interface OpenItems {
  claims: (typeof claims.$inferSelect & { flatLabel: string })[];
  /** `flatLabel` is empty for a caretaker's problem report. */
  requests: (RequestRow & { flatLabel: string })[];
  contracts: ContractItem[];
  vendors: (typeof vendors.$inferSelect)[];
}

export async function loadOpenItems(
  executor: QueryExecutor,
  buildingId: string,
  today: CalendarDate,
): Promise<OpenItems> {
  return {
    claims: await executor
      .select({ ...getTableColumns(claims), flatLabel })
      .from(claims)
      .innerJoin(flats, eq(flats.id, claims.flatId))
      .leftJoin(blocks, eq(blocks.id, flats.blockId))
      .where(and(eq(claims.buildingId, buildingId), eq(claims.state, 'pending')))
      .orderBy(claims.sequence),
    requests: await executor
      .select({ ...getTableColumns(requests), flatLabel })
      .from(requests)
      .leftJoin(flats, eq(flats.id, requests.flatId))
      .leftJoin(blocks, eq(blocks.id, flats.blockId))
      .where(
        and(eq(requests.buildingId, buildingId), inArray(requests.state, ['open', 'in_progress'])),
      )
      .orderBy(requests.sequence),
    contracts: await listContractItems(
      executor,
      buildingId,
      or(gte(contracts.endDate, today), isNull(contracts.renewalId)),
    ),
    vendors: await executor
      .select()
      .from(vendors)
      .where(and(eq(vendors.buildingId, buildingId), not(vendors.archived)))
      .orderBy(vendors.trade, vendors.name),
  };
}
