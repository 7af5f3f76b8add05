import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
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

/** Applies to admins too: a request is raised only for a flat that its author owns or rents. */
export function assertOwnFlat(member: Member, flatId: string): void {
  if (!member.memberships.some(membership => membership.flatId === flatId)) {
    throw new NotFoundError('Membership of flat', flatId);
  }
}
