import {
  and,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  ilike,
  inArray,
  or,
  type SQL,
} from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import { getDateInMonth, getLastDateOfMonth, type Month } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildDateCursor, buildDateCursorFilter } from '../../database/date-cursor.ts';
import { expenses } from '../../database/schema/expenses.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { equalsAny, sumPaise } from '../../database/sql.ts';
import { listMatchingCategories } from './category-names.ts';
import type { Expense, ExpensesQuery, ExpenseSummary } from './schemas.ts';

const RUPEE_AMOUNT_PATTERN = /^(\d{1,10})(?:\.(\d{0,2}))?$/;

function selectNewestExpenses(
  executor: QueryExecutor,
  { buildingId, filter, limit }: { buildingId: string; filter?: SQL; limit?: number },
): Promise<(Expense & { sequence: number })[]> {
  const query = executor
    .select({ ...getTableColumns(expenses), vendorName: vendors.name })
    .from(expenses)
    .leftJoin(vendors, eq(vendors.id, expenses.vendorId))
    .where(and(eq(expenses.buildingId, buildingId), filter))
    .orderBy(desc(expenses.date), desc(expenses.sequence));
  return limit === undefined ? query : query.limit(limit);
}

function buildMonthFilter(month: Month): SQL {
  return between(expenses.date, getDateInMonth(month, 1), getLastDateOfMonth(month));
}

function buildSearchFilter(search: string): SQL | undefined {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  const [, rupees, paise = ''] = RUPEE_AMOUNT_PATTERN.exec(search.replace(/[₹,\s]/g, '')) ?? [];

  return or(
    ilike(expenses.note, pattern),
    ilike(vendors.name, pattern),
    inArray(expenses.category, listMatchingCategories(search)),
    rupees ? eq(expenses.amount, Number(rupees + paise.padEnd(2, '0'))) : undefined,
  );
}

export async function listExpenses(
  executor: QueryExecutor,
  { buildingId, month, category, vendorId, search, state, cursor, limit }: ExpensesQuery,
): Promise<Page<Expense>> {
  const filter = and(
    eq(expenses.deleted, state === 'deleted'),
    month ? buildMonthFilter(month) : undefined,
    category ? eq(expenses.category, category) : undefined,
    vendorId ? eq(expenses.vendorId, vendorId) : undefined,
    search ? buildSearchFilter(search) : undefined,
    cursor ? buildDateCursorFilter(expenses, cursor) : undefined,
  );
  const rows = await selectNewestExpenses(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, buildDateCursor);
}

/** Newest first, without deleted expenses. */
export function listMonthExpenses(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<Expense[]> {
  const filter = and(buildMonthFilter(month), eq(expenses.deleted, false));
  return selectNewestExpenses(executor, { buildingId, filter });
}

/** Includes deleted expenses. An id that is not in the building has no entry. */
export async function getExpensesById(
  executor: QueryExecutor,
  buildingId: string,
  expenseIds: string[],
): Promise<Map<string, Expense>> {
  const filter = equalsAny(expenses.id, expenseIds);
  const rows = await selectNewestExpenses(executor, { buildingId, filter });
  return new Map(rows.map(row => [row.id, row]));
}

export async function getExpense(
  executor: QueryExecutor,
  buildingId: string,
  expenseId: string,
): Promise<Expense> {
  const expense = (await getExpensesById(executor, buildingId, [expenseId])).get(expenseId);
  if (!expense) {
    throw new NotFoundError('Expense', expenseId);
  }
  return expense;
}

/** Returns those of `expenseIds` that have an undeleted repetition. */
export async function getRepeatedExpenseIds(
  executor: QueryExecutor,
  expenseIds: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ repeatedFromId: expenses.repeatedFromId })
    .from(expenses)
    .where(and(equalsAny(expenses.repeatedFromId, expenseIds), eq(expenses.deleted, false)));
  return new Set(rows.flatMap(row => row.repeatedFromId ?? []));
}

export async function getExpenseSummary(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<ExpenseSummary> {
  const amount = sumPaise(expenses.amount);
  const rows = await executor
    .select({
      category: expenses.category,
      deleted: expenses.deleted,
      amount,
      expenseCount: count(),
    })
    .from(expenses)
    .where(and(eq(expenses.buildingId, buildingId), buildMonthFilter(month)))
    .groupBy(expenses.category, expenses.deleted)
    .orderBy(desc(amount), expenses.category);
  const categories = rows.filter(row => !row.deleted);

  return {
    totalAmount: sumBy(categories, row => row.amount),
    expenseCount: sumBy(categories, row => row.expenseCount),
    deletedCount: sumBy(rows, row => (row.deleted ? row.expenseCount : 0)),
    categories,
  };
}
