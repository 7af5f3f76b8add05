import { formatInstant, type Instant } from '../../common/calendar.ts';
import { formatAmount, formatDate, formatMonth } from '../../common/formatting.ts';
import type { Transaction } from '../../database/connection.ts';
import { buildCorrectionSections } from './correction-sections.ts';
import { formatBlockName, joinLabels } from './labels.ts';
import { loadMonthlyReport, type Report } from './load-report.ts';
import type { PdfDocument, Section } from './pdf/document.ts';
import {
  buildAmountFigure,
  buildBalanceFigures,
  buildBreakdowns,
  buildTrendSections,
} from './pdf/summary-sections.ts';
import { buildOptionalTableSection, buildTableSection } from './pdf/table-section.ts';
import { formatPeriod } from './period.ts';
import { listWaterBills, type WaterBillItem } from './queries/records.ts';
import { createDateFilter, listExpenseItems, listIncomeItems } from './queries/transactions.ts';
import type { MonthlyReportQuery } from './schemas.ts';
import { buildAdvanceTable, buildFlatStatusTable } from './tables/flat-tables.ts';
import { buildWaterTable } from './tables/record-tables.ts';
import { buildExpenseTable, buildIncomeTable } from './tables/transaction-tables.ts';

/** Typst needs about 12 KB per table cell, so a large report lists its flats only once. */
const MAX_ITEMIZED_SHARE_COUNT = 500;

function formatBuildingWideTitle(title: string, { blockName }: Report): string {
  return blockName ? `${title} (whole building)` : title;
}

function buildAccountSections(report: Report): Section[] {
  return [
    { type: 'heading', title: formatBuildingWideTitle('Accounts', report) },
    buildBalanceFigures(report.summary),
    buildBreakdowns(report.summary),
    ...buildTrendSections(report.summary.months),
  ];
}

function buildCollectionSections({ summary: { collection }, flats, blockName }: Report): Section[] {
  return [
    {
      type: 'heading',
      title: blockName ? `Collection (${formatBlockName(blockName)})` : 'Collection',
    },
    {
      type: 'figures',
      items: [
        { label: 'Flats paid', value: `${collection.paidCount} of ${flats.length}` },
        buildAmountFigure("This month's dues", collection.dueAmount),
        buildAmountFigure('Collected of these', collection.paidAmount),
        buildAmountFigure('Owed by flats', collection.outstandingAmount),
      ],
    },
  ];
}

async function buildTransactionSections(snapshot: Transaction, report: Report): Promise<Section[]> {
  const dateFilter = createDateFilter(report.scope);
  const expenses = await listExpenseItems(snapshot, dateFilter);
  const incomeEntries = await listIncomeItems(snapshot, dateFilter);

  return [
    buildTableSection(buildExpenseTable(expenses), {
      title: formatBuildingWideTitle('Expenses', report),
      emptyText: 'No expenses in this month.',
    }),
    ...buildOptionalTableSection(buildIncomeTable(incomeEntries), {
      title: formatBuildingWideTitle('Other income', report),
    }),
  ];
}

function buildWaterSection(bill: WaterBillItem): Section {
  const basis = bill.totalConsumption
    ? `for ${bill.totalConsumption.toLocaleString('en-IN')} units`
    : 'shared equally';

  const note = `Whole building: ${formatAmount(bill.totalCost)} ${basis}. Charged with the dues of ${formatMonth(bill.billingMonth, 'en')}.`;
  const table = buildWaterTable(bill);

  if (table.rowCount > MAX_ITEMIZED_SHARE_COUNT) {
    return {
      type: 'heading',
      title: table.title,
      note: `${note} The Flats table of that month has each share.`,
    };
  }
  return buildTableSection(table, { note });
}

export async function buildMonthlyDocument(
  snapshot: Transaction,
  query: MonthlyReportQuery,
  now: Instant,
): Promise<PdfDocument> {
  const report = await loadMonthlyReport(snapshot, query, now);
  const { building, blockName, scope, flats } = report;
  const waterBills = await listWaterBills(snapshot, scope);

  return {
    buildingName: building.name,
    title: joinLabels([
      'Monthly report',
      formatMonth(query.month, 'en'),
      blockName && formatBlockName(blockName),
    ]),
    subtitle: formatPeriod(scope),
    generatedAt: formatInstant(now),
    sections: [
      ...buildAccountSections(report),
      ...buildCollectionSections(report),
      ...(await buildTransactionSections(snapshot, report)),
      buildTableSection(buildFlatStatusTable(flats), {
        note: `As of ${formatDate(scope.lastDate, 'en')}. Arrears are unpaid dues of earlier months.`,
        emptyText: 'No flat was billed in this month.',
      }),
      ...buildOptionalTableSection(buildAdvanceTable(flats)),
      ...waterBills.map(buildWaterSection),
      ...(await buildCorrectionSections(snapshot, report)),
    ],
  };
}
