import { sumBy } from '../../common/arrays.ts';
import { formatInstant, getCalendarDate, type Instant } from '../../common/calendar.ts';
import { formatAmount, formatDate, formatShortMonth } from '../../common/formatting.ts';
import type { Transaction } from '../../database/connection.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getFlat } from '../flats/queries.ts';
import { getFlatHistoryStart, type Member } from '../members/access.ts';
import { formatChargeName, joinLabels, METHOD_LABELS } from '../reports/labels.ts';
import type { PdfDocument, Section } from '../reports/pdf/document.ts';
import { buildAmountFigure } from '../reports/pdf/summary-sections.ts';
import { buildTableSection } from '../reports/pdf/table-section.ts';
import { buildTable, defineColumn, type Table } from '../reports/tables/table.ts';
import { listStatementEntries } from '../statements/queries.ts';
import type { StatementEntry } from '../statements/schemas.ts';

/** Older entries are included in the balance brought forward. */
const MAX_ENTRY_COUNT = 5_000;

function getChargedAmount(entry: StatementEntry): number {
  return Math.max(entry.balance - entry.previousBalance, 0);
}

function getPaidAmount(entry: StatementEntry): number {
  return Math.max(entry.previousBalance - entry.balance, 0);
}

function describeEntry({ kind, method, isCancelled, ...entry }: StatementEntry): string {
  if (kind === 'brought_forward') {
    return 'Brought forward';
  }
  if (kind === 'opening_advance') {
    return 'Advance from the earlier books';
  }
  if (kind === 'payment') {
    return joinLabels([
      `Receipt ${entry.receiptNumber}`,
      method && METHOD_LABELS[method],
      isCancelled ? `${formatAmount(entry.amount)} void` : null,
    ]);
  }
  return joinLabels([
    formatChargeName({ ...entry, kind }),
    entry.waterUsage ? null : formatShortMonth(entry.month, 'en'),
    isCancelled ? `${formatAmount(entry.amount)} waived` : null,
  ]);
}

function buildFigures(entries: StatementEntry[]): Section {
  const balance = entries.at(-1)?.balance ?? 0;
  return {
    type: 'figures',
    items: [
      buildAmountFigure('Brought forward', entries[0]?.previousBalance ?? 0),
      buildAmountFigure('Charged', sumBy(entries, getChargedAmount)),
      buildAmountFigure('Paid', sumBy(entries, getPaidAmount)),
      {
        ...buildAmountFigure(balance < 0 ? 'Advance' : 'Balance due', Math.abs(balance)),
        isPrimary: true,
      },
    ],
  };
}

function buildEntryTable(entries: StatementEntry[]): Table {
  return buildTable('Dues and payments', entries, [
    defineColumn('Date', 'date', entry => entry.date),
    defineColumn('Details', 'text', describeEntry),
    defineColumn('Charged', 'amount', entry => getChargedAmount(entry) || null),
    defineColumn('Paid', 'amount', entry => getPaidAmount(entry) || null),
    defineColumn('Balance', 'balance', entry => entry.balance),
  ]);
}

export async function buildStatementDocument(
  snapshot: Transaction,
  { member, flatId, now }: { member: Member; flatId: string; now: Instant },
): Promise<PdfDocument> {
  const { buildingId } = member;
  const historyStart = getFlatHistoryStart(member, flatId);
  const flat = await getFlat(snapshot, buildingId, flatId);
  const building = await getBuilding(snapshot, buildingId);
  const page = await listStatementEntries(snapshot, {
    buildingId,
    flatId,
    historyStart,
    limit: MAX_ENTRY_COUNT,
  });
  const entries = page.items.toReversed();

  return {
    buildingName: building.name,
    title: `Statement · Flat ${flat.label}`,
    subtitle: joinLabels([flat.ownerName, `As of ${formatDate(getCalendarDate(now), 'en')}`]),
    generatedAt: formatInstant(now),
    sections: [
      buildFigures(entries),
      buildTableSection(buildEntryTable(entries), {
        note: 'A negative balance is an advance.',
        emptyText: 'No dues or payments yet.',
      }),
    ],
  };
}
