import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { assertVersion, ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { incomeEntries } from '../../database/schema/income.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { buildIncomeSnapshot } from './audit-snapshot.ts';
import { getIncomeEntry } from './queries.ts';
import type { IncomeChanges, IncomeEntry } from './schemas.ts';

async function getEditableEntry(
  { transaction, building }: UserWriteContext,
  entryId: string,
  version: number,
): Promise<IncomeEntry> {
  const entry = await getIncomeEntry(transaction, building.id, entryId);
  if (entry.deleted) {
    throw new ConflictError('income_deleted', `Income entry ${entryId} is deleted`);
  }
  assertVersion('Income entry', entry, version);
  return entry;
}

export async function updateIncomeEntry(
  context: UserWriteContext,
  entryId: string,
  { version, ...changes }: IncomeChanges,
): Promise<IncomeEntry> {
  const previous = await getEditableEntry(context, entryId, version);
  const updated = { ...previous, ...changes, version: version + 1 };
  const before = buildIncomeSnapshot(previous);
  const after = buildIncomeSnapshot(updated);
  if (isDeepStrictEqual(before, after)) {
    return previous;
  }
  assertBookDate(context, 'date', updated.date);

  await context.transaction
    .update(incomeEntries)
    .set({ ...changes, version: updated.version })
    .where(eq(incomeEntries.id, entryId));
  await adjustMonthlyTotals(context, [
    { date: previous.date, incomeAmount: -previous.amount },
    { date: updated.date, incomeAmount: updated.amount },
  ]);
  await recordAuditEntries(context, [
    { entity: 'income', entityId: entryId, action: 'update', before, after },
  ]);
  return updated;
}

/** A soft delete: the row stays readable by its id. */
export async function deleteIncomeEntry(
  context: UserWriteContext,
  entryId: string,
  version: number,
): Promise<IncomeEntry> {
  const entry = await getEditableEntry(context, entryId, version);

  const changes = { deleted: true, version: version + 1 };
  await context.transaction.update(incomeEntries).set(changes).where(eq(incomeEntries.id, entryId));
  await adjustMonthlyTotals(context, [{ date: entry.date, incomeAmount: -entry.amount }]);

  const before = buildIncomeSnapshot(entry);
  const after = { ...before, deleted: true };
  await recordAuditEntries(context, [
    { entity: 'income', entityId: entryId, action: 'delete', before, after },
  ]);
  return { ...entry, ...changes };
}
