import { and, count, desc, eq, getTableColumns, lt, not, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { expenses } from '../../database/schema/expenses.ts';
import { requestEvents, requests } from '../../database/schema/requests.ts';
import { users } from '../../database/schema/users.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { flatLabel } from '../flats/queries.ts';
import type { Member } from '../members/access.ts';
import { buildRequestAccessFilter } from './access.ts';
import type { MaintenanceRequest, RequestCounts, RequestDetail, RequestsQuery } from './schemas.ts';

/** The cost and vendor are read from the linked expense, so the two records cannot disagree. */
function selectNewestRequests(
  executor: QueryExecutor,
  { buildingId, filter, limit }: { buildingId: string; filter?: SQL; limit: number },
): Promise<(MaintenanceRequest & { sequence: number })[]> {
  const vendorId = sql`case when ${expenses.id} is null then ${requests.vendorId} else ${expenses.vendorId} end`;

  return executor
    .select({
      ...getTableColumns(requests),
      flatLabel: sql<string | null>`nullif(${flatLabel}, '')`,
      authorName: users.name,
      vendor: { id: vendors.id, name: vendors.name, trade: vendors.trade, phone: vendors.phone },
      cost: sql`coalesce(${expenses.amount}, ${requests.cost})`.mapWith(Number),
      expense: { id: expenses.id, version: expenses.version },
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.raisedBy))
    .leftJoin(flats, eq(flats.id, requests.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .leftJoin(expenses, and(eq(expenses.id, requests.expenseId), not(expenses.deleted)))
    .leftJoin(vendors, eq(vendors.id, vendorId))
    .where(and(eq(requests.buildingId, buildingId), filter))
    .orderBy(desc(requests.sequence))
    .limit(limit);
}

export async function listRequests(
  executor: QueryExecutor,
  member: Member,
  { buildingId, state, cursor, limit }: RequestsQuery,
): Promise<Page<MaintenanceRequest>> {
  const filter = and(
    buildRequestAccessFilter(member),
    state ? eq(requests.state, state) : undefined,
    cursor ? lt(requests.sequence, cursor) : undefined,
  );
  const rows = await selectNewestRequests(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, request => request.sequence);
}

export async function getRequest(
  executor: QueryExecutor,
  { buildingId, id, accessFilter }: { buildingId: string; id: string; accessFilter?: SQL },
): Promise<MaintenanceRequest> {
  const filter = and(eq(requests.id, id), accessFilter);
  const [request] = await selectNewestRequests(executor, { buildingId, filter, limit: 1 });
  if (!request) {
    throw new NotFoundError('Request', id);
  }
  return request;
}

export async function getRequestDetail(
  executor: QueryExecutor,
  member: Member,
  id: string,
): Promise<RequestDetail> {
  const accessFilter = buildRequestAccessFilter(member);
  const request = await getRequest(executor, { buildingId: member.buildingId, id, accessFilter });

  const events = await executor
    .select({ ...getTableColumns(requestEvents), actorName: users.name })
    .from(requestEvents)
    .innerJoin(users, eq(users.id, requestEvents.byUser))
    .where(eq(requestEvents.requestId, id))
    .orderBy(desc(requestEvents.id));
  return { ...request, events };
}

export async function countRequests(
  executor: QueryExecutor,
  member: Member,
): Promise<RequestCounts> {
  const rows = await executor
    .select({ state: requests.state, requestCount: count() })
    .from(requests)
    .where(and(eq(requests.buildingId, member.buildingId), buildRequestAccessFilter(member)))
    .groupBy(requests.state);

  const counts = { open: 0, in_progress: 0, done: 0, closed: 0 };
  for (const { state, requestCount } of rows) {
    counts[state] = requestCount;
  }
  return counts;
}
