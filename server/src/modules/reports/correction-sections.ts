import type { Transaction } from '../../database/connection.ts';
import type { Report } from './load-report.ts';
import type { Section } from './pdf/document.ts';
import { buildOptionalTableSection } from './pdf/table-section.ts';
import { listLateEntryGroups } from './queries/changes.ts';
import { buildChangeTable, buildLateEntryTable } from './tables/change-tables.ts';

/** Explains why the figures can differ from those of an earlier report. */
export async function buildCorrectionSections(
  snapshot: Transaction,
  { scope, corrections }: Report,
): Promise<Section[]> {
  const lateEntryGroups = await listLateEntryGroups(snapshot, scope);

  return [
    ...buildOptionalTableSection(buildChangeTable('Corrections', corrections), {
      note: 'Records changed after their period had ended. The figures above include these changes, so they can differ from an earlier report.',
    }),
    ...buildOptionalTableSection(buildLateEntryTable(lateEntryGroups), {
      note: 'Records of the whole building that were entered after their period had ended. The figures above include them.',
    }),
  ];
}
