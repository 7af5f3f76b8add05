import { and, between, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { addDays, countDaysBetween, type CalendarDate } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { contracts } from '../../database/schema/contracts.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { ENDING_PERIOD_DAYS, getContractStatus } from './rules.ts';
import type { Contract, EndingContract } from './schemas.ts';

export interface ContractScope {
  buildingId: string;
  today: CalendarDate;
}

/** Earliest `endDate` first. */
export async function listContracts(
  executor: QueryExecutor,
  { buildingId, today }: ContractScope,
  filter?: SQL,
): Promise<Contract[]> {
  const rows = await executor
    .select({ ...getTableColumns(contracts), vendorName: vendors.name })
    .from(contracts)
    .leftJoin(vendors, eq(vendors.id, contracts.vendorId))
    .where(and(eq(contracts.buildingId, buildingId), filter))
    .orderBy(contracts.endDate, contracts.title, contracts.id);

  return rows.map(row => {
    const remainingDayCount = countDaysBetween(today, row.endDate);
    return {
      ...row,
      remainingDayCount,
      status: getContractStatus(remainingDayCount, row.renewalId),
    };
  });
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

/** The unrenewed contracts that end within `ENDING_PERIOD_DAYS` before or after `today`. */
export function listEndingContracts(
  executor: QueryExecutor,
  buildingId: string,
  today: CalendarDate,
): Promise<EndingContract[]> {
  const filter = and(
    between(
      contracts.endDate,
      addDays(today, -ENDING_PERIOD_DAYS),
      addDays(today, ENDING_PERIOD_DAYS),
    ),
    isNull(contracts.renewalId),
  );
  return listContracts(executor, { buildingId, today }, filter);
}
