import {
  formatInstant,
  getCalendarDate,
  type CalendarDate,
  type Instant,
} from '../../common/calendar.ts';
import { formatAmount } from '../../common/formatting.ts';
import type { PdfDocument, Section } from '../reports/pdf/document.ts';
import { buildAmountFigure, buildBalanceFigures } from '../reports/pdf/summary-sections.ts';
import { buildOptionalTableSection, buildTableSection } from '../reports/pdf/table-section.ts';
import { formatPeriod } from '../reports/period.ts';
import { buildChangeTable } from '../reports/tables/change-tables.ts';
import { buildAdvanceTable, buildOwedTable } from '../reports/tables/flat-tables.ts';
import { buildContractTable } from '../reports/tables/record-tables.ts';
import { buildTable, defineColumn, type Table } from '../reports/tables/table.ts';
import {
  buildExpenseTable,
  buildIncomeTable,
  buildPaymentTable,
  buildVoidReceiptTable,
} from '../reports/tables/transaction-tables.ts';
import { summarizeBooks, type HandoverBooks } from './load-books.ts';
import type { OpenItems } from './open-items.ts';
import type { HandoverSummary } from './schemas.ts';
import { MAX_ITEMIZED_TRANSACTION_COUNT, type TermTransactions } from './term-transactions.ts';

export interface PartyNames {
  fromName: string;
  toName: string;
}

function buildSummarySections(
  { previousHandover }: HandoverBooks,
  summary: HandoverSummary,
): Section[] {
  const sections: Section[] = [
    buildBalanceFigures(summary),
    {
      type: 'figures',
      items: [
        buildAmountFigure('Owed by flats', summary.arrearsAmount),
        buildAmountFigure('Advances', summary.advanceAmount),
        { label: 'Pending claims', value: String(summary.pendingClaimCount) },
        { label: 'Open requests', value: String(summary.openRequestCount) },
      ],
    },
  ];

  const previousBalance = previousHandover?.closingBalance ?? summary.openingBalance;
  if (previousBalance !== summary.openingBalance) {
    const difference = formatAmount(summary.openingBalance - previousBalance);
    const text = `The previous handover closed at ${formatAmount(previousBalance)}. Corrections to older records have changed that by ${difference}; see Changes and deletions.`;
    sections.push({ type: 'notice', tone: 'warning', text });
  }
  return sections;
}

function buildOpenItemTables(
  { claims, requests, contracts, vendors }: OpenItems,
  today: CalendarDate,
): Table[] {
  return [
    buildTable('Pending claims', claims, [
      defineColumn('Flat', 'text', claim => claim.flatLabel),
      defineColumn('For month', 'month', claim => claim.month),
      defineColumn('Paid on', 'date', claim => claim.paidOn),
      defineColumn('Reference', 'text', claim => claim.ref),
      defineColumn('Amount', 'amount', claim => claim.amount),
    ]),
    buildTable('Open requests', requests, [
      defineColumn('Raised on', 'date', request => getCalendarDate(request.createdAt)),
      defineColumn('From', 'text', request => request.flatLabel || 'Caretaker'),
      defineColumn('Request', 'text', request => request.title),
      defineColumn('State', 'text', request => (request.state === 'open' ? 'Open' : 'In progress')),
    ]),
    buildContractTable(contracts, today),
    buildTable('Vendors', vendors, [
      defineColumn('Vendor', 'text', vendor => vendor.name),
      defineColumn('Trade', 'text', vendor => vendor.trade),
      defineColumn('Phone', 'text', vendor => vendor.phone),
    ]),
  ];
}

function buildPaymentSections({ payments, paymentTotals }: TermTransactions): Section[] {
  if (payments) {
    return [
      buildTableSection(buildPaymentTable(payments)),
      ...buildOptionalTableSection(buildVoidReceiptTable(payments)),
    ];
  }

  const table = buildTable('Payments from flats by month', paymentTotals, [
    defineColumn('Month', 'month', totals => totals.month),
    defineColumn('Payments', 'number', totals => totals.paymentCount),
    defineColumn('Amount', 'amount', totals => totals.amount),
  ]);
  const limit = MAX_ITEMIZED_TRANSACTION_COUNT.toLocaleString('en-IN');
  const note = `This term has more than ${limit} transactions. The Excel workbook of each year, under Reports in the app, lists every payment.`;
  return [buildTableSection(table, { note })];
}

export function buildHandoverDocument(
  books: HandoverBooks,
  { fromName, toName }: PartyNames,
  now: Instant,
): PdfDocument {
  const { building, flats, openItems, transactions, changes } = books;
  const summary = summarizeBooks(books);
  const today = getCalendarDate(now);
  const parties = [
    { label: 'Handed over by', value: fromName },
    { label: 'Taken over by', value: toName },
  ];

  return {
    buildingName: building.name,
    title: 'Handover audit report',
    subtitle: formatPeriod({ firstDate: summary.sinceDate, lastDate: today }),
    generatedAt: formatInstant(now),
    sections: [
      ...buildSummarySections(books, summary),
      {
        type: 'details',
        items: [...parties, { label: "Building's UPI ID", value: building.upiId ?? 'Not set' }],
      },
      buildTableSection(buildOwedTable(flats)),
      buildTableSection(buildAdvanceTable(flats)),
      ...buildOpenItemTables(openItems, today).map(table => buildTableSection(table)),
      ...buildPaymentSections(transactions),
      buildTableSection(buildIncomeTable(transactions.incomeEntries)),
      buildTableSection(buildExpenseTable(transactions.expenses)),
      buildTableSection(buildChangeTable('Changes and deletions', changes)),
      {
        type: 'signatures',
        title: 'Signatures',
        note: `The books are handed over with a balance of ${formatAmount(summary.closingBalance)}.`,
        items: [...parties, { label: 'Witness', value: 'Name and date' }],
      },
    ],
  };
}
