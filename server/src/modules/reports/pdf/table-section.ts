import { sumBy } from '../../../common/arrays.ts';
import { formatAmount, formatDate, formatShortMonth } from '../../../common/formatting.ts';
import type { CellValue, Column, ColumnType, Table } from '../tables/table.ts';
import type { Section, TableCell, TableColumn } from './document.ts';

/** Widths are in em. Typst could measure the columns, but that lays out every cell twice. */
const CHARACTER_WIDTH = 0.58;
const CELL_PADDING = 1.6;
const MAX_TEXT_WIDTH = 17;

const NUMBER_FORMAT = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });

const CELL_FORMATTERS: Record<ColumnType, (value: string | number) => string> = {
  text: String,
  identifier: String,
  date: value => formatDate(String(value), 'en'),
  month: value => formatShortMonth(String(value), 'en'),
  number: value => NUMBER_FORMAT.format(Number(value)),
  amount: value => formatAmount(Number(value)),
  balance: value => formatAmount(Number(value)),
};

function formatCell(value: CellValue, type: ColumnType): string {
  return value === null ? '' : CELL_FORMATTERS[type](value);
}

function formatTotal({ type, values }: Column, index: number): string {
  if (index === 0) {
    return 'Total';
  }
  return type === 'amount' ? formatAmount(sumBy(values, Number)) : '';
}

function measureColumn({ label, type }: Column, texts: string[]): TableColumn {
  const maxLength = texts.reduce((length, text) => Math.max(length, text.length), label.length);
  const width = maxLength * CHARACTER_WIDTH + CELL_PADDING;
  const isFlexible = width > MAX_TEXT_WIDTH;

  return {
    label,
    width: Math.min(width, MAX_TEXT_WIDTH),
    isFlexible,
    isNumeric: type === 'number' || type === 'amount' || type === 'balance',
  };
}

/** Columns that wrap take the remaining space. Without one, every column grows in proportion. */
function fillPageWidth(columns: TableColumn[]): TableColumn[] {
  return columns.some(column => column.isFlexible)
    ? columns
    : columns.map(column => ({ ...column, isFlexible: true }));
}

export function buildTableSection(
  { title, columns, rowCount }: Table,
  texts: { title?: string; note?: string; emptyText?: string } = {},
): Section {
  const formattedColumns = columns.map((column, index) => {
    const cellTexts = column.values.map(value => formatCell(value, column.type));
    const total = formatTotal(column, index);
    const cells = cellTexts.map((text): TableCell => {
      const tone = column.tones?.[text];
      return tone ? { text, tone } : text;
    });
    return { cells, total, layout: measureColumn(column, [...cellTexts, total]) };
  });
  const hasTotals = columns.some(column => column.type === 'amount');

  return {
    type: 'table',
    title,
    emptyText: 'None.',
    ...texts,
    columns: fillPageWidth(formattedColumns.map(column => column.layout)),
    rows: Array.from({ length: rowCount }, (_, rowIndex) =>
      formattedColumns.map(column => column.cells[rowIndex] ?? ''),
    ),
    totalRow: hasTotals ? formattedColumns.map(column => column.total) : [],
  };
}

/** Returns no section for a table without rows. */
export function buildOptionalTableSection(
  table: Table,
  texts?: { title?: string; note?: string },
): Section[] {
  return table.rowCount > 0 ? [buildTableSection(table, texts)] : [];
}
