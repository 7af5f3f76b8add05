import { MAX_PREAMBLE_ROWS, type Table, type TableRow } from './table.ts';

/** The indexes of the columns whose title matches each field. */
export type ColumnMatches<Field extends string> = Record<Field, number[]>;

export interface Header<Field extends string> {
  table: Table;
  precedingRow?: TableRow;
  titles: string[];
  columns: ColumnMatches<Field>;
  /** The rows below the header, without repetitions of the header. */
  dataRows: TableRow[];
}

export interface HeaderRules<Field extends string> {
  /** Matched against lower-case words without punctuation or a currency: `flat no`. */
  titlePatterns: Record<Field, RegExp>;
  isHeader: (columns: ColumnMatches<Field>, titles: string[]) => boolean;
}

function normalizeTitle(title: string): string {
  const words =
    title
      .toLowerCase()
      .replace(/['’]s\b|\(s\)/g, '')
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return words.join(' ').replace(/ (in )?(rs|inr|rupees)\b/g, '');
}

export function matchColumns<Field extends string>(
  titles: string[],
  titlePatterns: Record<Field, RegExp>,
): ColumnMatches<Field> {
  const normalizedTitles = titles.map(normalizeTitle);
  const entries = Object.entries<RegExp>(titlePatterns).map(([field, pattern]) => [
    field,
    normalizedTitles.flatMap((title, index) => (pattern.test(title) ? index : [])),
  ]);
  return Object.fromEntries(entries) as ColumnMatches<Field>;
}

export function countMatchedColumns(columns: ColumnMatches<string>): number {
  return new Set(Object.values(columns).flat()).size;
}

function findTableHeader<Field extends string>(
  table: Table,
  rules: HeaderRules<Field>,
): Header<Field> | undefined {
  const [bestMatch] = table.rows
    .slice(0, MAX_PREAMBLE_ROWS)
    .map(({ cells }, index) => ({
      index,
      titles: cells,
      columns: matchColumns(cells, rules.titlePatterns),
    }))
    .filter(({ columns, titles }) => rules.isHeader(columns, titles))
    .sort(compareByMatchCount);
  if (!bestMatch) {
    return undefined;
  }

  const { index, titles, columns } = bestMatch;
  const headerText = titles.join('');
  const dataRows = table.rows.slice(index + 1).filter(row => row.cells.join('') !== headerText);
  return { table, precedingRow: table.rows[index - 1], titles, columns, dataRows };
}

function compareByMatchCount(
  first: Pick<Header<string>, 'columns'>,
  second: Pick<Header<string>, 'columns'>,
): number {
  return countMatchedColumns(second.columns) - countMatchedColumns(first.columns);
}

/** Returns the header of each table that has one, ordered by the number of recognized columns. */
export function findHeaders<Field extends string>(
  tables: Table[],
  rules: HeaderRules<Field>,
): Header<Field>[] {
  return tables.flatMap(table => findTableHeader(table, rules) ?? []).sort(compareByMatchCount);
}

export function listSheetNames(headers: Header<string>[]): string[] {
  return headers.flatMap(header => header.table.sheetName ?? []);
}
