import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { Contract } from './schemas.ts';

/** The file is `documentId`, because an entry's `fileId` stays downloadable and this one does not. */
export function buildContractSnapshot(contract: Contract): AuditSnapshot {
  const { title, vendorName, startDate, endDate, remindDaysBefore, amount, note, fileId } =
    contract;
  return {
    name: title,
    vendorName,
    startDate,
    endDate,
    remindDaysBefore,
    amount,
    note,
    documentId: fileId,
  };
}
