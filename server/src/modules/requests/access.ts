import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { requests } from '../../database/schema/requests.ts';
import { getFlatHistoryStart, type Member } from '../members/access.ts';

/** Matches the requests that the member may read in full. A caretaker has no flat, so none. */
export function buildRequestAccessFilter(member: Member): SQL | undefined {
  if (member.role === 'admin') {
    return undefined;
  }

  const flatFilters = member.memberships.map(({ flatId }) =>
    flatId
      ? and(
          eq(requests.flatId, flatId),
          gte(requests.createdAt, getFlatHistoryStart(member, flatId)),
        )
      : undefined,
  );
  return or(...flatFilters) ?? sql`false`;
}

/** Decides who may download a request's photo. A caretaker may for their own reports. */
export async function canReadRequest(
  executor: QueryExecutor,
  member: Member,
  requestId: string,
): Promise<boolean> {
  const accessFilter =
    member.role === 'caretaker'
      ? and(eq(requests.source, 'caretaker'), eq(requests.raisedBy, member.userId))
      : buildRequestAccessFilter(member);

  const filter = and(
    eq(requests.buildingId, member.buildingId),
    eq(requests.id, requestId),
    accessFilter,
  );
  return (await executor.$count(requests, filter)) > 0;
}
