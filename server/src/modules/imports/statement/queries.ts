import { and, between, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { addDays, type Month } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { buildings } from '../../../database/schema/buildings.ts';
import { claims } from '../../../database/schema/claims.ts';
import { expenses } from '../../../database/schema/expenses.ts';
import { bankTransactions } from '../../../database/schema/imports.ts';
import { incomeEntries } from '../../../database/schema/income.ts';
import { payments } from '../../../database/schema/ledger.ts';
import { equalsAny, getOnlyRow } from '../../../database/sql.ts';
import type { BookRecords, ConfirmedTransaction } from '../matching/books.ts';
import type { KnownPayer } from '../matching/identify-flats.ts';
import {
  MATCH_WINDOW_DAYS,
  SIMILARITY_WINDOW_DAYS,
  type BookRecord,
} from '../matching/record-pool.ts';
import { getStatementPeriod, type StatementPeriod } from './period.ts';
import type { BankTransaction } from './schemas.ts';

/** A payer is remembered for this long after their last confirmed credit. */
const PAYER_RETENTION_DAYS = 400;

interface Scope extends StatementPeriod {
  executor: QueryExecutor;
  buildingId: string;
}

function buildScope(
  executor: QueryExecutor,
  buildingId: string,
  transactions: BankTransaction[],
): Scope {
  return { executor, buildingId, ...getStatementPeriod(transactions) };
}

function buildDateFilter(
  column: Parameters<typeof between>[0],
  scope: Scope,
  marginDays: number,
): SQL {
  return between(
    column,
    addDays(scope.firstDate, -marginDays),
    addDays(scope.lastDate, marginDays),
  );
}

function listPayments(scope: Scope, lowerCaseRefs: string[]): Promise<BookRecord[]> {
  const { id, flatId, amount, ref, paidOn } = payments;
  return scope.executor
    .select({ id, flatId, amount, ref, date: paidOn })
    .from(payments)
    .where(
      and(
        eq(payments.buildingId, scope.buildingId),
        eq(payments.kind, 'payment'),
        not(payments.deleted),
        or(
          buildDateFilter(paidOn, scope, SIMILARITY_WINDOW_DAYS),
          equalsAny(sql`lower(${ref})`, lowerCaseRefs),
        ),
      ),
    )
    .orderBy(payments.sequence);
}

function listPendingClaims({ executor, buildingId }: Scope): Promise<BookRecord[]> {
  const { id, flatId, amount, ref, paidOn } = claims;
  return executor
    .select({ id, flatId, amount, ref, date: paidOn })
    .from(claims)
    .where(and(eq(claims.buildingId, buildingId), eq(claims.state, 'pending')))
    .orderBy(claims.sequence);
}

function listEntries(
  scope: Scope,
  table: typeof expenses | typeof incomeEntries,
): Promise<BookRecord[]> {
  return scope.executor
    .select({ id: table.id, amount: table.amount, date: table.date })
    .from(table)
    .where(
      and(
        eq(table.buildingId, scope.buildingId),
        not(table.deleted),
        buildDateFilter(table.date, scope, MATCH_WINDOW_DAYS),
      ),
    )
    .orderBy(table.sequence);
}

/** The margin includes every transaction that is linked to a listed record. */
function listConfirmedTransactions(scope: Scope): Promise<ConfirmedTransaction[]> {
  const { id, fingerprint, balanceFingerprint, paymentId, expenseId, incomeId } = bankTransactions;
  return scope.executor
    .select({
      id,
      fingerprint,
      balanceFingerprint,
      hasReference: bankTransactions.hasReference,
      recordId: sql<string | null>`coalesce(${paymentId}, ${expenseId}, ${incomeId})`,
      isRecordDeleted: sql<boolean>`coalesce(${payments.deleted}, ${expenses.deleted}, ${incomeEntries.deleted}, false)`,
      flatId: payments.flatId,
    })
    .from(bankTransactions)
    .leftJoin(payments, eq(payments.id, paymentId))
    .leftJoin(expenses, eq(expenses.id, expenseId))
    .leftJoin(incomeEntries, eq(incomeEntries.id, incomeId))
    .where(
      and(
        eq(bankTransactions.buildingId, scope.buildingId),
        buildDateFilter(bankTransactions.date, scope, SIMILARITY_WINDOW_DAYS + MATCH_WINDOW_DAYS),
      ),
    );
}

/** Loads the records that `transactions`, which must not be empty, can match. */
export async function loadBookRecords(
  executor: QueryExecutor,
  buildingId: string,
  transactions: BankTransaction[],
): Promise<BookRecords> {
  const scope = buildScope(executor, buildingId, transactions);
  const refs = transactions.flatMap(transaction => transaction.ref?.toLowerCase() ?? []);

  return {
    payments: await listPayments(scope, refs),
    claims: await listPendingClaims(scope),
    expenses: await listEntries(scope, expenses),
    incomeEntries: await listEntries(scope, incomeEntries),
    confirmedTransactions: await listConfirmedTransactions(scope),
  };
}

/** Excludes deleted payments, so deleting a wrongly assigned one also removes its payer. */
export function listKnownPayers(
  executor: QueryExecutor,
  buildingId: string,
  transactions: BankTransaction[],
): Promise<KnownPayer[]> {
  const { payerUpiHash, payerNameHash, date } = bankTransactions;
  const dateFilter = buildDateFilter(
    date,
    buildScope(executor, buildingId, transactions),
    PAYER_RETENTION_DAYS,
  );

  return executor
    .selectDistinct({ payerUpiHash, payerNameHash, flatId: payments.flatId })
    .from(bankTransactions)
    .innerJoin(payments, eq(payments.id, bankTransactions.paymentId))
    .where(and(eq(bankTransactions.buildingId, buildingId), not(payments.deleted), dateFilter));
}

export async function getStartMonth(executor: QueryExecutor, buildingId: string): Promise<Month> {
  const rows = await executor
    .select({ startMonth: buildings.startMonth })
    .from(buildings)
    .where(eq(buildings.id, buildingId));
  return getOnlyRow(rows).startMonth;
}
