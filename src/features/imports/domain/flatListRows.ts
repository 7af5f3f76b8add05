import type { CreateBuildingData, FlatListRow } from '../../../shared/infrastructure/api/generated';

export type NewFlat = CreateBuildingData['body']['flats'][number];

export const ROW_STATUSES: FlatListRow['status'][] = ['invalid', 'changed', 'new', 'unchanged'];

/** The fields that an import can change on a stored flat. */
export const DETAIL_FIELDS = ['ownerName', 'ownerPhone', 'dueAmount', 'openingBalance'] as const;

export function listSourceRows(rows: FlatListRow[]): Pick<FlatListRow, 'rowNumber' | 'cells'>[] {
  return rows.map(({ rowNumber, cells }) => ({ rowNumber, cells }));
}

export function buildNewFlat(row: FlatListRow, isOwnFlat: boolean): NewFlat {
  const { blockName, number, ownerName, ownerPhone, dueAmount, openingBalance } = row;
  return { blockName, number, ownerName, ownerPhone, dueAmount, openingBalance, isOwnFlat };
}
