import { getCalendarDate } from '../../../common/calendar.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { listFlats } from '../../flats/queries.ts';
import type { ImportWorkers } from '../import-workers.ts';
import { getStartMonth, listKnownPayers, loadBookRecords } from './queries.ts';
import type { StatementPreview } from './schemas.ts';

type PreviewDependencies = Pick<Dependencies, 'database' | 'clock'> & { workers: ImportWorkers };

/** Reads and matches a statement. Stores nothing, not even the file. */
export async function previewStatement(
  { database, clock, workers }: PreviewDependencies,
  buildingId: string,
  bytes: Uint8Array,
): Promise<StatementPreview> {
  const { transactions, ...summary } = await workers.runTask('readStatement', bytes);
  const flats = await listFlats(database, buildingId);

  const rows = await workers.runTask('matchTransactions', {
    transactions,
    records: await loadBookRecords(database, buildingId, transactions),
    knownPayers: await listKnownPayers(database, buildingId, transactions),
    flats,
    startMonth: await getStartMonth(database, buildingId),
    today: getCalendarDate(clock.getNow()),
  });
  return { ...summary, rows, flats: flats.filter(flat => !flat.archived) };
}
