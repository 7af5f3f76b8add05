import { gt } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import {
  getCalendarDate,
  getDateInMonth,
  getMonthOfDate,
  type Instant,
} from '../../common/calendar.ts';
import type { Transaction } from '../../database/connection.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';
import type { HandoverRow } from '../../database/schema/handovers.ts';
import type { AuditEntry } from '../audit/schemas.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getFinances } from '../finances/queries.ts';
import { listChanges } from '../reports/queries/changes.ts';
import { listFlatPositions, type FlatPosition } from '../reports/queries/flat-positions.ts';
import { loadOpenItems, type OpenItems } from './open-items.ts';
import { findLatestHandover, getLastAuditEntryId } from './queries.ts';
import type { HandoverSummary } from './schemas.ts';
import { loadTermTransactions, type TermTransactions } from './term-transactions.ts';

export interface HandoverBooks {
  building: BuildingRow;
  previousHandover: HandoverRow | undefined;
  lastAuditEntryId: number;
  closingBalance: number;
  flats: FlatPosition[];
  openItems: OpenItems;
  transactions: TermTransactions;
  changes: AuditEntry[];
}

export async function loadHandoverBooks(
  snapshot: Transaction,
  buildingId: string,
  now: Instant,
): Promise<HandoverBooks> {
  const today = getCalendarDate(now);
  const previousHandover = await findLatestHandover(snapshot, buildingId);
  const previousAuditEntryId = previousHandover?.lastAuditEntryId ?? 0;

  return {
    building: await getBuilding(snapshot, buildingId),
    previousHandover,
    lastAuditEntryId: await getLastAuditEntryId(snapshot, buildingId),
    closingBalance: (await getFinances(snapshot, buildingId, getMonthOfDate(today))).corpusBalance,
    flats: await listFlatPositions(snapshot, { buildingId, lastDate: today }),
    openItems: await loadOpenItems(snapshot, buildingId, today),
    transactions: await loadTermTransactions(snapshot, buildingId, previousAuditEntryId),
    changes: await listChanges(snapshot, buildingId, gt(auditEntries.id, previousAuditEntryId)),
  };
}

/** `openingBalance` is restated: it includes corrections to the records of earlier terms. */
export function summarizeBooks(books: HandoverBooks): HandoverSummary {
  const { building, previousHandover, closingBalance, flats, openItems, transactions } = books;
  const incomeAmount = sumBy(
    [...transactions.paymentTotals, ...transactions.incomeEntries],
    item => item.amount,
  );
  const expenseAmount = sumBy(transactions.expenses, expense => expense.amount);

  return {
    sinceDate: previousHandover
      ? getCalendarDate(previousHandover.createdAt)
      : getDateInMonth(building.startMonth, 1),
    openingBalance: closingBalance - incomeAmount + expenseAmount,
    incomeAmount,
    expenseAmount,
    closingBalance,
    arrearsAmount: sumBy(flats, flat => flat.outstandingAmount),
    advanceAmount: sumBy(flats, flat => flat.advanceAmount),
    pendingClaimCount: openItems.claims.length,
    openRequestCount: openItems.requests.length,
    contractCount: openItems.contracts.length,
    vendorCount: openItems.vendors.length,
    transactionCount: transactions.transactionCount,
    changeCount: books.changes.length,
    booksVersion: books.lastAuditEntryId,
  };
}
