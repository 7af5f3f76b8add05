import { randomUUID } from 'node:crypto';
import { getMonthOfDate } from '../../../common/calendar.ts';
import type { UserWriteContext } from '../../../database/building-transaction.ts';
import { insertExpenses } from '../../expenses/insert-expenses.ts';
import { insertIncomeEntries } from '../../income/insert-income-entries.ts';
import { insertPayments } from '../../payments/insert-payments.ts';
import type { ConfirmationItem } from './schemas.ts';

/** Residents read notes, so a phone or account number keeps only its last four digits. */
function buildNote(description: string): string | null {
  return description.replace(/\d{5,}(?=\d{4})/g, '…') || null;
}

function pairWithIds(
  sources: { fingerprint: string }[],
  records: { id: string }[],
): [string, string | undefined][] {
  return sources.map((source, index) => [source.fingerprint, records[index]?.id]);
}

/** Creates the payment, expense or income entry of each item. Returns their ids by fingerprint. */
export async function createRecords(
  context: UserWriteContext,
  items: ConfirmationItem[],
  flatLabels: Map<string, string>,
): Promise<Map<string, string | undefined>> {
  const newPayments = [];
  const newExpenses = [];
  const newIncomeEntries = [];

  for (const { decision, fingerprint, date, method, ref, ...item } of items) {
    const fields = { fingerprint, method, amount: Math.abs(item.amount) };
    const entryFields = { ...fields, date, note: buildNote(item.description) };
    if (decision.type === 'payment') {
      const { flatId } = decision;
      const flatLabel = flatLabels.get(flatId) ?? '';
      newPayments.push({
        ...fields,
        id: randomUUID(),
        flatId,
        flatLabel,
        ref,
        paidOn: date,
        month: getMonthOfDate(date),
      });
    } else if (decision.type === 'expense') {
      newExpenses.push({ ...entryFields, category: decision.category });
    } else if (decision.type === 'income') {
      newIncomeEntries.push({ ...entryFields, category: decision.category });
    }
  }

  await insertPayments(context, newPayments);
  return new Map([
    ...pairWithIds(newPayments, newPayments),
    ...pairWithIds(newExpenses, await insertExpenses(context, newExpenses)),
    ...pairWithIds(newIncomeEntries, await insertIncomeEntries(context, newIncomeEntries)),
  ]);
}
