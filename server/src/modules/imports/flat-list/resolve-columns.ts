import type { Header } from '../tables/find-header.ts';
import { getCell } from '../tables/table.ts';
import { FLAT_FIELDS } from './fields.ts';
import { listAdvanceColumns } from './opening-balance.ts';
import type { ColumnChoices, ColumnQuestion, FlatField } from './schemas.ts';

const SAMPLE_COUNT = 3;

type Column = ColumnQuestion['options'][number];

export type ColumnIndexes = ColumnChoices & { advance?: number };

interface ColumnResolution {
  columnIndexes: ColumnIndexes;
  questions: ColumnQuestion[];
}

/** Includes a flat column that is empty, so that each row reports its missing number. */
function listFilledColumns({ titles, dataRows, columns: matches }: Header<FlatField>): Column[] {
  const columnCount = Math.max(0, ...dataRows.map(row => row.cells.length));
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => ({
    columnIndex,
    title: titles[columnIndex] ?? '',
    samples: dataRows
      .map(row => getCell(row, columnIndex))
      .filter(Boolean)
      .slice(0, SAMPLE_COUNT),
  }));
  return columns.filter(
    column => column.samples.length > 0 || matches.number.includes(column.columnIndex),
  );
}

/** Assigns a column to a field if each matches only the other. Any other candidate is a question. */
export function resolveColumns(
  header: Header<FlatField>,
  choices: ColumnChoices,
): ColumnResolution {
  const filledColumns = listFilledColumns(header);
  const hasTitles = header.titles.length > 0;
  if (!hasTitles && filledColumns.length === 1) {
    return { columnIndexes: { number: filledColumns[0]?.columnIndex }, questions: [] };
  }

  const chosenIndexes = Object.values(choices);
  const unchosenColumns = filledColumns.filter(
    column => !chosenIndexes.includes(column.columnIndex),
  );
  const advanceIndexes = listAdvanceColumns(header.titles);
  const advanceColumns = unchosenColumns.filter(column =>
    advanceIndexes.includes(column.columnIndex),
  );
  const availableColumns = unchosenColumns.filter(column => !advanceColumns.includes(column));
  const listMatchingFields = ({ columnIndex }: Column): FlatField[] =>
    FLAT_FIELDS.filter(field => header.columns[field].includes(columnIndex));

  // Of several advance columns none is read, and the preview lists them as unused.
  const advance = advanceColumns.length === 1 ? advanceColumns[0]?.columnIndex : undefined;
  const columnIndexes: ColumnIndexes = { ...choices, advance };
  const questions: ColumnQuestion[] = [];
  for (const field of FLAT_FIELDS.filter(candidate => choices[candidate] === undefined)) {
    const matches = availableColumns.filter(column => listMatchingFields(column).includes(field));
    const [firstMatch] = matches;
    if (firstMatch && matches.length === 1 && listMatchingFields(firstMatch).length === 1) {
      columnIndexes[field] = firstMatch.columnIndex;
    } else if (firstMatch) {
      questions.push({ field, options: matches });
    } else if ((field === 'number' || !hasTitles) && availableColumns.length > 0) {
      questions.push({ field, options: availableColumns });
    }
  }
  return { columnIndexes, questions };
}
