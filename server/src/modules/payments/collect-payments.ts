import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny, sumPaise } from '../../database/sql.ts';
import { flatLabel } from '../flats/queries.ts';
import { insertPayments, type ValidatedPayment } from './insert-payments.ts';
import { assertPaymentPeriod } from './rules.ts';
import type { BulkPayment, BulkPaymentResult } from './schemas.ts';

async function getMonthBalances(
  { transaction, building }: UserWriteContext,
  month: Month,
  flatIds: string[],
): Promise<Map<string, { flatLabel: string; balance: number }>> {
  const monthTotal = transaction
    .select({ balance: sumPaise(dues.remainingAmount).as('balance') })
    .from(dues)
    .where(and(eq(dues.flatId, flats.id), eq(dues.month, month)))
    .as('month_total');
  const rows = await transaction
    .select({ flatId: flats.id, flatLabel, balance: monthTotal.balance })
    .from(flats)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .crossJoinLateral(monthTotal)
    .where(and(eq(flats.buildingId, building.id), equalsAny(flats.id, flatIds)));
  return new Map(rows.map(row => [row.flatId, row]));
}

/** Quick collect. An item fails unless its amount equals the flat's balance for the month. */
export async function collectPayments(
  context: UserWriteContext,
  { items, ...sharedFields }: BulkPayment,
): Promise<BulkPaymentResult[]> {
  assertPaymentPeriod(context, sharedFields);
  const flatIds = items.map(item => item.flatId);
  const balances = await getMonthBalances(context, sharedFields.month, flatIds);

  const newPayments: ValidatedPayment[] = [];
  const results: BulkPaymentResult[] = [];
  for (const { flatId, amount } of items) {
    const flat = balances.get(flatId);
    if (flat?.balance === amount) {
      const id = randomUUID();
      newPayments.push({
        ...sharedFields,
        id,
        flatId,
        flatLabel: flat.flatLabel,
        amount,
        ref: null,
      });
      results.push({ flatId, status: 'recorded', paymentId: id });
      flat.balance = 0;
    } else {
      const errorCode = flat ? 'balance_changed' : 'not_found';
      results.push({ flatId, status: 'failed', errorCode });
    }
  }

  await insertPayments(context, newPayments);
  return results;
}
