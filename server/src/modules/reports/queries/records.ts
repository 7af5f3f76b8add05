import { and, count, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { blocks, flats } from '../../../database/schema/buildings.ts';
import { contracts } from '../../../database/schema/contracts.ts';
import { dues } from '../../../database/schema/ledger.ts';
import { levies } from '../../../database/schema/levies.ts';
import { vendors } from '../../../database/schema/vendors.ts';
import { waterBills, waterShares } from '../../../database/schema/water.ts';
import { sumPaise } from '../../../database/sql.ts';
import { flatLabel, flatOrder } from '../../flats/queries.ts';
import type { ReportScope } from '../period.ts';

export type ContractItem = typeof contracts.$inferSelect & { vendorName: string | null };
export type WaterShareItem = typeof waterShares.$inferSelect & { flatLabel: string };
export type WaterBillItem = typeof waterBills.$inferSelect & { shares: WaterShareItem[] };

export interface LevyItem {
  name: string;
  dueDate: CalendarDate;
  flatCount: number;
  chargedAmount: number;
  collectedAmount: number;
}

/** The bills for the water used in `lastMonth`, or charged to the flats in it. */
export async function listWaterBills(
  executor: QueryExecutor,
  { buildingId, blockId, lastMonth }: ReportScope,
): Promise<WaterBillItem[]> {
  const billFilter = and(
    eq(waterBills.buildingId, buildingId),
    not(waterBills.reversed),
    sql`${lastMonth} in (${waterBills.month}, ${waterBills.billingMonth})`,
  );

  const bills = await executor
    .select()
    .from(waterBills)
    .where(billFilter)
    .orderBy(waterBills.month);
  const shares = await executor
    .select({ ...getTableColumns(waterShares), flatLabel })
    .from(waterShares)
    .innerJoin(waterBills, eq(waterBills.id, waterShares.billId))
    .innerJoin(flats, eq(flats.id, waterShares.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(billFilter, blockId ? eq(flats.blockId, blockId) : undefined))
    .orderBy(flatOrder);

  return bills.map(bill => ({ ...bill, shares: shares.filter(share => share.billId === bill.id) }));
}

/** The levies charged in the period, with the payments dated through its last day. */
export function listLevyItems(
  executor: QueryExecutor,
  { buildingId, firstMonth, lastMonth, lastDate }: ReportScope,
): Promise<LevyItem[]> {
  const paidAmount = sql`(
    select sum(allocations.amount)
    from allocations join payments on payments.id = allocations.payment_id
    where allocations.due_id = ${dues.id} and payments.paid_on <= ${lastDate}
  )`;

  return executor
    .select({
      name: levies.name,
      dueDate: levies.dueDate,
      flatCount: count(),
      chargedAmount: sumPaise(dues.amount, not(dues.waived)),
      collectedAmount: sumPaise(paidAmount),
    })
    .from(levies)
    .innerJoin(dues, eq(dues.levyId, levies.id))
    .where(
      and(
        eq(levies.buildingId, buildingId),
        sql`${dues.month} between ${firstMonth} and ${lastMonth}`,
      ),
    )
    .groupBy(levies.id)
    .orderBy(levies.sequence);
}

export function listContractItems(
  executor: QueryExecutor,
  buildingId: string,
  filter: SQL | undefined,
): Promise<ContractItem[]> {
  return executor
    .select({ ...getTableColumns(contracts), vendorName: vendors.name })
    .from(contracts)
    .leftJoin(vendors, eq(vendors.id, contracts.vendorId))
    .where(and(eq(contracts.buildingId, buildingId), filter))
    .orderBy(contracts.endDate, contracts.title);
}
