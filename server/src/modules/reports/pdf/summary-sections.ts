import { formatAmount, formatShortMonth } from '../../../common/formatting.ts';
import type { MonthTotals } from '../../finances/schemas.ts';
import { EXPENSE_CATEGORY_LABELS, INCOME_KIND_LABELS, METHOD_LABELS } from '../labels.ts';
import type { Balances, ReportSummary } from '../schemas.ts';
import type { Breakdown, Figure, Section } from './document.ts';

const TICK_INTERVAL_COUNT = 4;
const MIN_TICK_INTERVAL = 10_000;
const AXIS_UNITS = [
  { paise: 1_000_000_000, suffix: 'Cr' },
  { paise: 10_000_000, suffix: 'L' },
  { paise: 100_000, suffix: 'K' },
];

export function buildAmountFigure(label: string, amount: number): Figure {
  return { label, value: formatAmount(amount) };
}

export function buildBalanceFigures(balances: Balances): Section {
  return {
    type: 'figures',
    items: [
      buildAmountFigure('Opening balance', balances.openingBalance),
      buildAmountFigure('Income', balances.incomeAmount),
      buildAmountFigure('Expenses', balances.expenseAmount),
      { ...buildAmountFigure('Closing balance', balances.closingBalance), isPrimary: true },
    ],
  };
}

function listParts<Key extends string>(
  totals: { key: Key; amount: number }[],
  labels: Record<Key, string>,
): Breakdown['parts'] {
  return totals.map(({ key, amount }) => ({
    ...buildAmountFigure(labels[key], amount),
    amount,
    colorIndex: Object.keys(labels).indexOf(key),
  }));
}

export function buildBreakdowns(summary: ReportSummary): Section {
  return {
    type: 'breakdowns',
    items: [
      {
        title: 'Income by kind',
        emptyText: 'No income.',
        parts: listParts(summary.incomeByKind, INCOME_KIND_LABELS),
      },
      {
        title: 'Income by method',
        emptyText: 'No income.',
        parts: listParts(summary.incomeByMethod, METHOD_LABELS),
      },
      {
        title: 'Expenses by category',
        emptyText: 'No expenses.',
        parts: listParts(summary.expensesByCategory, EXPENSE_CATEGORY_LABELS),
      },
    ],
  };
}

/** The smallest round interval whose last tick is at least `maxAmount`. */
function calculateTickInterval(maxAmount: number): number {
  const minInterval = Math.max(MIN_TICK_INTERVAL, maxAmount / TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  return Math.ceil(minInterval / magnitude) * magnitude;
}

function formatTick(amount: number): string {
  const unit = AXIS_UNITS.find(({ paise }) => amount >= paise) ?? { paise: 100, suffix: '' };
  return `₹${amount / unit.paise}${unit.suffix}`;
}

/** Returns no chart for a single month, whose bars would repeat the balance figures. */
export function buildTrendSections(months: MonthTotals[]): Section[] {
  const amounts = months.flatMap(totals => [totals.incomeAmount, totals.expenseAmount]);
  if (amounts.every(amount => amount === 0)) {
    return [
      { type: 'notice', tone: 'accent', text: 'No money came in or went out in this period.' },
    ];
  }
  if (months.length === 1) {
    return [];
  }

  const interval = calculateTickInterval(Math.max(...amounts));
  const axisMaximum = interval * TICK_INTERVAL_COUNT;

  return [
    {
      type: 'barChart',
      title: 'Month by month',
      series: ['Income', 'Expenses'],
      ticks: Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) =>
        formatTick(index * interval),
      ),
      groups: months.map(({ month, incomeAmount, expenseAmount }) => ({
        label: formatShortMonth(month, 'en'),
        fractions: [incomeAmount / axisMaximum, expenseAmount / axisMaximum],
      })),
    },
  ];
}
