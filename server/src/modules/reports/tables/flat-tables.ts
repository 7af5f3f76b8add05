import type { FlatPosition } from '../queries/flat-positions.ts';
import { buildTable, defineColumn, type ColumnDefinition, type Table } from './table.ts';

const STATUS_LABELS = { paid: 'Paid', partial: 'Partial', pending: 'Pending' };

const FLAT_COLUMNS: ColumnDefinition<FlatPosition>[] = [
  defineColumn('Flat', 'text', flat => flat.flatLabel),
  defineColumn('Owner', 'text', flat => flat.ownerName),
];

const WATER_COLUMN: ColumnDefinition<FlatPosition> = defineColumn(
  'Incl. water',
  'amount',
  flat => flat.waterAmount || null,
);

/** A zero is left blank, so that the flats that owe stand out. */
export function buildFlatStatusTable(flats: FlatPosition[]): Table {
  return buildTable('Flats', flats, [
    ...FLAT_COLUMNS,
    {
      label: 'Status',
      type: 'text',
      getValue: flat => STATUS_LABELS[flat.status],
      tones: { Paid: 'success', Partial: 'warning', Pending: 'destructive' },
    },
    defineColumn('Dues', 'amount', flat => flat.dueAmount),
    ...(flats.some(flat => flat.waterAmount > 0) ? [WATER_COLUMN] : []),
    defineColumn('Collected', 'amount', flat => flat.paidAmount || null),
    defineColumn('Arrears', 'amount', flat => flat.arrearsAmount || null),
    defineColumn('Total owed', 'amount', flat => flat.outstandingAmount || null),
  ]);
}

/** Includes the current month, unlike the Arrears column of `buildFlatStatusTable`. */
export function buildOwedTable(flats: FlatPosition[]): Table {
  const owingFlats = flats.filter(flat => flat.outstandingAmount > 0);
  return buildTable('Owed by flats', owingFlats, [
    ...FLAT_COLUMNS,
    defineColumn('Total owed', 'amount', flat => flat.outstandingAmount),
  ]);
}

export function buildAdvanceTable(flats: FlatPosition[]): Table {
  const prepaidFlats = flats.filter(flat => flat.advanceAmount > 0);
  return buildTable('Advances', prepaidFlats, [
    ...FLAT_COLUMNS,
    defineColumn('Advance', 'amount', flat => flat.advanceAmount),
  ]);
}
