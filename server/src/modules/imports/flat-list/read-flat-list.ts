import { assertFlatCount } from '../../flats/rules.ts';
import {
  countMatchedColumns,
  findHeaders,
  listSheetNames,
  matchColumns,
  type Header,
  type HeaderRules,
} from '../tables/find-header.ts';
import { createMisalignedRowError, listMisalignedRows } from '../tables/misaligned-rows.ts';
import { assertTableIsComplete, readTables } from '../tables/read-tables.ts';
import { createEmptyFileError, type Table } from '../tables/table.ts';
import { checkRows } from './check-rows.ts';
import { extractRows } from './extract-rows.ts';
import { FLAT_TITLE_PATTERNS } from './fields.ts';
import { resolveColumns } from './resolve-columns.ts';
import type { ColumnChoices, FlatField, FlatListPreview } from './schemas.ts';

const HEADER_RULES: HeaderRules<FlatField> = {
  titlePatterns: FLAT_TITLE_PATTERNS,
  // One other title is not enough in a row with a digit, which can be data such as `101, Owner`.
  isHeader: (columns, titles) =>
    columns.number.length > 0 ||
    countMatchedColumns(columns) >= (/\d/.test(titles.join('')) ? 2 : 1),
};

function hasSeveralColumns({ rows }: Table): boolean {
  return rows.filter(row => row.cells.length > 1).length >= rows.length / 2;
}

/** For pasted rows, which often lack a header. */
function buildUntitledHeader(tables: Table[]): Header<FlatField> {
  const table = tables.find(hasSeveralColumns) ?? tables[0] ?? { rows: [] };
  return {
    table,
    titles: [],
    columns: matchColumns([], FLAT_TITLE_PATTERNS),
    dataRows: table.rows,
  };
}

function assertRowsAreAligned(header: Header<FlatField>): void {
  const [row] = listMisalignedRows(header);
  if (row) {
    throw createMisalignedRowError(row, header.titles.length);
  }
}

export function readFlatList({
  bytes,
  choices,
}: {
  bytes: Uint8Array;
  choices: ColumnChoices;
}): FlatListPreview {
  const tables = readTables(bytes);
  const [header = buildUntitledHeader(tables), ...otherHeaders] = findHeaders(tables, HEADER_RULES);
  assertTableIsComplete(header.table);
  assertRowsAreAligned(header);

  const unreadSheets = listSheetNames(otherHeaders);
  const { columnIndexes, questions } = resolveColumns(header, choices);
  if (questions.length > 0) {
    return { rows: [], questions, unreadColumns: [], unreadSheets };
  }

  const sourceRows = extractRows(header, columnIndexes);
  if (sourceRows.length === 0) {
    throw createEmptyFileError();
  }
  assertFlatCount(sourceRows.length);

  const readIndexes = Object.values(columnIndexes);
  const unreadColumns = header.titles.filter(
    (title, index) => title && !readIndexes.includes(index),
  );
  return {
    rows: checkRows({ rows: sourceRows, storedFlats: [] }),
    questions,
    unreadColumns,
    unreadSheets,
  };
}
