import { getCalendarMonth, type Month } from '../../../common/calendar.ts';
import { BadRequestError } from '../../../common/errors.ts';
import type { UserWriteContext } from '../../../database/building-transaction.ts';
import { addFlats } from '../../flats/add-flats.ts';
import { updateFlatOwners } from '../../flats/update-flat-owners.ts';
import { setOpeningBalances } from '../../opening-balances/set-opening-balances.ts';
import { setFlatRates } from '../../rates/set-flat-rates.ts';
import { compareRows, type CheckedRow } from './check-rows.ts';
import type { ParsedRow } from './parse-cells.ts';
import { listStoredFlats } from './queries.ts';
import type { FlatImportResult } from './schemas.ts';

function assertRowsAreValid(rows: CheckedRow[]): void {
  const [error] = rows.flatMap(row => row.errors);
  if (error) {
    const message = `Row ${error.row}, column ${error.column} is invalid: ${error.code}`;
    throw new BadRequestError('import_row_invalid', message, error);
  }
}

/** Like any rate change, a changed monthly due takes effect next month. */
async function storeChanges(context: UserWriteContext, changedRows: CheckedRow[]): Promise<void> {
  const changes = changedRows.flatMap(({ stored, ...row }) => (stored ? { ...row, stored } : []));
  const rates = changes
    .filter(({ dueAmount, stored }) => dueAmount !== stored.dueAmount)
    .map(({ dueAmount, stored }) => ({ flatId: stored.id, amount: dueAmount }));
  const balances = changes
    .filter(({ openingBalance, stored }) => openingBalance !== stored.openingBalance)
    .map(({ openingBalance, stored }) => ({ flatId: stored.id, amount: openingBalance }));

  await updateFlatOwners(context, changes);
  if (rates.length > 0) {
    await setFlatRates(context, { items: rates });
  }
  if (balances.length > 0) {
    await setOpeningBalances(context, balances);
  }
}

export async function importFlats(
  context: UserWriteContext,
  parsedRows: ParsedRow[],
  startMonth?: Month,
): Promise<FlatImportResult> {
  const { transaction, building, now } = context;
  const storedFlats = await listStoredFlats(transaction, building.id, getCalendarMonth(now));
  const rows = compareRows(parsedRows, storedFlats);
  assertRowsAreValid(rows);

  const newRows = rows.filter(row => row.status === 'new');
  const changedRows = rows.filter(row => row.status === 'changed');

  await addFlats(context, { flats: newRows, startMonth });
  await storeChanges(context, changedRows);

  return {
    newCount: newRows.length,
    changedCount: changedRows.length,
    unchangedCount: rows.length - newRows.length - changedRows.length,
  };
}
