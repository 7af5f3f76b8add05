import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { MeterReadingRow } from '../../database/schema/water.ts';

export function buildReadingSnapshot(row: MeterReadingRow, flatLabel: string): AuditSnapshot {
  const { flatId, month, reading, oldMeterFinal, newMeterFirst } = row;
  return { flatId, flatLabel, month, reading, oldMeterFinal, newMeterFirst };
}
