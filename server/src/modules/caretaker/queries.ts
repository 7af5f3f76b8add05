import { and, desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { appliedSyncItems, visitors } from '../../database/schema/caretaker.ts';
import { requests } from '../../database/schema/requests.ts';
import { equalsAny } from '../../database/sql.ts';
import type { Member } from '../members/access.ts';
import type { CaretakerProblem, CaretakerSnapshot } from './snapshot-schemas.ts';

type Caretaker = Pick<Member, 'buildingId' | 'userId'>;

const RECENT_VISIT_COUNT = 200;
const RECENT_PROBLEM_COUNT = 20;

export async function listAppliedClientIds(
  executor: QueryExecutor,
  { buildingId, userId }: Caretaker,
  clientIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ clientId: appliedSyncItems.clientId })
    .from(appliedSyncItems)
    .where(
      and(
        eq(appliedSyncItems.buildingId, buildingId),
        eq(appliedSyncItems.userId, userId),
        equalsAny(appliedSyncItems.clientId, clientIds),
      ),
    );
  return rows.map(row => row.clientId);
}

/** The named visitors among the latest visits, newest first. */
export async function listRecentVisitors(
  executor: QueryExecutor,
  buildingId: string,
): Promise<CaretakerSnapshot['recentVisitors']> {
  const rows = await executor
    .select({ name: visitors.name, purpose: visitors.purpose })
    .from(visitors)
    .where(eq(visitors.buildingId, buildingId))
    .orderBy(desc(visitors.at), desc(visitors.sequence))
    .limit(RECENT_VISIT_COUNT);
  return rows.flatMap(({ name, purpose }) => (name ? { name, purpose } : []));
}

export function listOwnProblems(
  executor: QueryExecutor,
  { buildingId, userId }: Caretaker,
): Promise<CaretakerProblem[]> {
  const { id, title, state, createdAt } = requests;

  return executor
    .select({ id, title, state, createdAt })
    .from(requests)
    .where(
      and(
        eq(requests.buildingId, buildingId),
        eq(requests.raisedBy, userId),
        eq(requests.source, 'caretaker'),
      ),
    )
    .orderBy(desc(requests.sequence))
    .limit(RECENT_PROBLEM_COUNT);
}
