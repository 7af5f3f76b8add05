import { randomUUID } from 'node:crypto';
import { ApiError, ConflictError, NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { getVendorNames } from '../vendors/queries.ts';
import { insertExpenses, type ExpenseInsert } from './insert-expenses.ts';
import { getExpensesById, getRepeatedExpenseIds } from './queries.ts';
import type { BulkExpenseItem, BulkExpenseResult } from './schemas.ts';

/** The validator is stateful: it refuses the second of two items that repeat one expense. */
async function createItemValidator(
  context: UserWriteContext,
  items: BulkExpenseItem[],
): Promise<(item: BulkExpenseItem) => void> {
  const { transaction, building } = context;
  const sourceIds = items.flatMap(item => item.repeatedFromId ?? []);
  const sourcesById = await getExpensesById(transaction, building.id, sourceIds);
  const repeatedIds = await getRepeatedExpenseIds(transaction, sourceIds);
  const vendorNames = await getVendorNames(transaction, building.id, items);

  return ({ date, vendorId, repeatedFromId }) => {
    assertBookDate(context, 'date', date);
    if (vendorId && !vendorNames.has(vendorId)) {
      throw new NotFoundError('Vendor', vendorId);
    }
    if (!repeatedFromId) {
      return;
    }
    if (!sourcesById.has(repeatedFromId)) {
      throw new NotFoundError('Expense', repeatedFromId);
    }
    if (repeatedIds.has(repeatedFromId)) {
      throw new ConflictError(
        'expense_already_repeated',
        `Expense ${repeatedFromId} is already repeated`,
      );
    }
    repeatedIds.add(repeatedFromId);
  };
}

/** Stores the valid items. Returns one result per item, in the order of `items`. */
export async function createExpensesInBulk(
  context: UserWriteContext,
  items: BulkExpenseItem[],
): Promise<BulkExpenseResult[]> {
  const validateItem = await createItemValidator(context, items);

  const inserts: ExpenseInsert[] = [];
  const results: BulkExpenseResult[] = [];
  for (const item of items) {
    try {
      validateItem(item);
      const id = randomUUID();
      inserts.push({ ...item, id });
      results.push({ status: 'recorded', expenseId: id });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      results.push({ status: 'failed', errorCode: error.code });
    }
  }

  await insertExpenses(context, inserts);
  return results;
}
