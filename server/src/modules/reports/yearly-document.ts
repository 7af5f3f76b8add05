import { and, gte, lte } from 'drizzle-orm';
import { formatInstant, listMonths, type Instant } from '../../common/calendar.ts';
import { formatAmount, formatDate, formatFinancialYear } from '../../common/formatting.ts';
import type { Transaction } from '../../database/connection.ts';
import { contracts } from '../../database/schema/contracts.ts';
import { EXPENSE_CATEGORIES } from '../../database/schema/expenses.ts';
import { INCOME_CATEGORIES } from '../../database/schema/income.ts';
import type { YearlyFinancesQuery } from '../finances/schemas.ts';
import { buildCorrectionSections } from './correction-sections.ts';
import { EXPENSE_CATEGORY_LABELS, INCOME_KIND_LABELS } from './labels.ts';
import { loadYearlyReport, type Report } from './load-report.ts';
import type { PdfDocument, Section } from './pdf/document.ts';
import {
  buildAmountFigure,
  buildBalanceFigures,
  buildBreakdowns,
  buildTrendSections,
} from './pdf/summary-sections.ts';
import { buildOptionalTableSection, buildTableSection } from './pdf/table-section.ts';
import { findPeriod, formatPeriod, getYearRange } from './period.ts';
import { listContractItems, listLevyItems } from './queries/records.ts';
import { getPeriodTotals } from './queries/totals.ts';
import { FLAT_INCOME_KINDS, INCOME_KINDS, type ReportSummary } from './schemas.ts';
import { buildAdvanceTable, buildOwedTable } from './tables/flat-tables.ts';
import { buildContractTable, buildLevyTable } from './tables/record-tables.ts';
import {
  buildCategoryTable,
  buildComparisonTable,
  buildMonthBalanceTable,
} from './tables/year-tables.ts';

const SIGNATORIES = ['President', 'Secretary', 'Treasurer', 'Auditor'];
const INCOME = { keys: INCOME_KINDS, labels: INCOME_KIND_LABELS };
const EXPENSES = { keys: EXPENSE_CATEGORIES, labels: EXPENSE_CATEGORY_LABELS };

function buildYearEndFigures({ incomeAmount, expenseAmount, collection }: ReportSummary): Section {
  const netAmount = incomeAmount - expenseAmount;
  return {
    type: 'figures',
    items: [
      buildAmountFigure(netAmount < 0 ? 'Deficit' : 'Surplus', Math.abs(netAmount)),
      buildAmountFigure('Owed by flats', collection.outstandingAmount),
      buildAmountFigure('Advances', collection.advanceAmount),
    ],
  };
}

function buildCategorySections({ scope, totals }: Report): Section[] {
  const months = listMonths(scope.firstMonth, scope.lastMonth);
  const income = { ...INCOME, totals: totals.income };

  return [
    buildCategoryTable(
      'Income from flats by month',
      { ...income, keys: FLAT_INCOME_KINDS },
      months,
    ),
    buildCategoryTable('Other income by month', { ...income, keys: INCOME_CATEGORIES }, months),
    buildCategoryTable('Expenses by month', { ...EXPENSES, totals: totals.expenses }, months),
  ].flatMap(table => buildOptionalTableSection(table));
}

async function buildComparisonSections(
  snapshot: Transaction,
  { building, scope, totals }: Report,
  previousYear: number,
): Promise<Section[]> {
  const label = formatFinancialYear(previousYear);
  const period = findPeriod(getYearRange(previousYear), building.startMonth, scope.lastDate);
  if (!period) {
    const note = `These books start on ${formatDate(scope.firstDate, 'en')}, so there are no figures for ${label}.`;
    return [{ type: 'heading', title: `Comparison with ${label}`, note }];
  }

  const previous = await getPeriodTotals(snapshot, { ...period, buildingId: building.id });
  const note = `${formatPeriod(scope)}, compared with ${formatPeriod(period)}.`;
  return [
    buildComparisonTable(
      `Income compared with ${label}`,
      { ...INCOME, totals: totals.income },
      { year: previousYear, totals: previous.income },
    ),
    buildComparisonTable(
      `Expenses compared with ${label}`,
      { ...EXPENSES, totals: totals.expenses },
      { year: previousYear, totals: previous.expenses },
    ),
  ].map(table => buildTableSection(table, { note }));
}

async function buildYearEndSections(
  snapshot: Transaction,
  { scope, flats }: Report,
): Promise<Section[]> {
  const levies = await listLevyItems(snapshot, scope);
  const yearContracts = await listContractItems(
    snapshot,
    scope.buildingId,
    and(lte(contracts.startDate, scope.lastDate), gte(contracts.endDate, scope.firstDate)),
  );

  const note = `As of ${formatDate(scope.lastDate, 'en')}.`;
  return [
    buildTableSection(buildLevyTable(levies), { note }),
    buildTableSection(buildOwedTable(flats), { note }),
    buildTableSection(buildAdvanceTable(flats), { note }),
    buildTableSection(buildContractTable(yearContracts, scope.lastDate), {
      note: `In force during the year. ${note}`,
    }),
  ];
}

export async function buildYearlyDocument(
  snapshot: Transaction,
  query: YearlyFinancesQuery,
  now: Instant,
): Promise<PdfDocument> {
  const report = await loadYearlyReport(snapshot, query, now);
  const { building, scope, summary } = report;

  return {
    buildingName: building.name,
    title: `Yearly report · ${formatFinancialYear(query.year)}`,
    subtitle: `For the annual general meeting · ${formatPeriod(scope)}`,
    generatedAt: formatInstant(now),
    sections: [
      buildBalanceFigures(summary),
      buildYearEndFigures(summary),
      buildBreakdowns(summary),
      ...buildTrendSections(summary.months),
      buildTableSection(buildMonthBalanceTable(summary)),
      ...buildCategorySections(report),
      ...(await buildComparisonSections(snapshot, report, query.year - 1)),
      ...(await buildYearEndSections(snapshot, report)),
      ...(await buildCorrectionSections(snapshot, report)),
      {
        type: 'signatures',
        title: 'Signatures',
        note: `Accounts for ${formatPeriod(scope)}, closing at ${formatAmount(summary.closingBalance)}.`,
        items: SIGNATORIES.map(label => ({ label, value: 'Name and date' })),
      },
    ],
  };
}
