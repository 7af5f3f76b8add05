import {
  and,
  between,
  eq,
  getTableColumns,
  isNull,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { addDays, countDaysBetween, type CalendarDate } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { contracts } from '../../database/schema/contracts.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { memoizeQuery, type PreparableQuery } from '../../database/sql.ts';
import { ENDING_PERIOD_DAYS, getContractStatus } from './rules.ts';
import type { Contract, EndingContract } from './schemas.ts';

export interface ContractScope {
  buildingId: string;
  today: CalendarDate;
}

type ContractRow = typeof contracts.$inferSelect & { vendorName: string | null };

function selectContracts(
  executor: QueryExecutor,
  buildingId: string | Placeholder,
  filter?: SQL,
): PreparableQuery<ContractRow> {
  return executor
    .select({ ...getTableColumns(contracts), vendorName: vendors.name })
    .from(contracts)
    .leftJoin(vendors, eq(vendors.id, contracts.vendorId))
    .where(and(eq(contracts.buildingId, buildingId), filter))
    .orderBy(contracts.endDate, contracts.title, contracts.id);
}

function buildContract(row: ContractRow, today: CalendarDate): Contract {
  const remainingDayCount = countDaysBetween(today, row.endDate);
  return { ...row, remainingDayCount, status: getContractStatus(remainingDayCount, row.renewalId) };
}

/** Earliest `endDate` first. */
export async function listContracts(
  executor: QueryExecutor,
  { buildingId, today }: ContractScope,
  filter?: SQL,
): Promise<Contract[]> {
  const rows = await selectContracts(executor, buildingId, filter);
  return rows.map(row => buildContract(row, today));
}

export async function getContract(
  executor: QueryExecutor,
  scope: ContractScope,
  contractId: string,
): Promise<Contract> {
  const [contract] = await listContracts(executor, scope, eq(contracts.id, contractId));
  if (!contract) {
    throw new NotFoundError('Contract', contractId);
  }
  return contract;
}

const getEndingContractsQuery = memoizeQuery(executor => {
  const buildingId = sql.placeholder('buildingId');
  const filter = and(
    between(contracts.endDate, sql.placeholder('firstEndDate'), sql.placeholder('lastEndDate')),
    isNull(contracts.renewalId),
  );
  return selectContracts(executor, buildingId, filter).prepare('list_ending_contracts');
});

/** The unrenewed contracts that end within `ENDING_PERIOD_DAYS` before or after `today`. */
export async function listEndingContracts(
  executor: QueryExecutor,
  buildingId: string,
  today: CalendarDate,
): Promise<EndingContract[]> {
  const rows = await getEndingContractsQuery(executor).execute({
    buildingId,
    firstEndDate: addDays(today, -ENDING_PERIOD_DAYS),
    lastEndDate: addDays(today, ENDING_PERIOD_DAYS),
  });
  return rows.map(row => buildContract(row, today));
}
