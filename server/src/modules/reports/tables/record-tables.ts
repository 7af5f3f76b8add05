import { countDaysBetween, type CalendarDate } from '../../../common/calendar.ts';
import { formatMonth } from '../../../common/formatting.ts';
import { getContractStatus } from '../../contracts/rules.ts';
import type { ContractItem, LevyItem, WaterBillItem, WaterShareItem } from '../queries/records.ts';
import { buildTable, defineColumn, type ColumnDefinition, type Table } from './table.ts';

const CONTRACT_STATUS_LABELS = {
  active: 'Active',
  ending: 'Ends soon',
  ended: 'Ended',
  renewed: 'Renewed',
};

const METER_COLUMNS: ColumnDefinition<WaterShareItem>[] = [
  defineColumn('Previous reading', 'number', share => share.previousReading),
  defineColumn('Reading', 'number', share => share.reading),
  defineColumn('Units used', 'number', share => share.consumption),
];

export function buildWaterTable({ month, totalConsumption, shares }: WaterBillItem): Table {
  return buildTable(`Water bill for ${formatMonth(month, 'en')}`, shares, [
    defineColumn('Flat', 'text', share =>
      share.oldMeterFinal === null ? share.flatLabel : `${share.flatLabel} (meter replaced)`,
    ),
    ...(totalConsumption === null ? [] : METER_COLUMNS),
    defineColumn('Share', 'amount', share => share.amount),
  ]);
}

export function buildLevyTable(levies: LevyItem[]): Table {
  return buildTable('Levies', levies, [
    defineColumn('Purpose', 'text', levy => levy.name),
    defineColumn('Due date', 'date', levy => levy.dueDate),
    defineColumn('Flats', 'number', levy => levy.flatCount),
    defineColumn('Charged', 'amount', levy => levy.chargedAmount),
    defineColumn('Collected', 'amount', levy => levy.collectedAmount),
    defineColumn('Unpaid', 'amount', levy => levy.chargedAmount - levy.collectedAmount),
  ]);
}

export function buildContractTable(contracts: ContractItem[], statusDate: CalendarDate): Table {
  return buildTable('Contracts', contracts, [
    defineColumn('Contract', 'text', contract => contract.title),
    defineColumn('Vendor', 'text', contract => contract.vendorName),
    defineColumn('Starts', 'date', contract => contract.startDate),
    defineColumn('Ends', 'date', contract => contract.endDate),
    {
      label: 'Status',
      type: 'text',
      getValue: ({ endDate, renewalId }) =>
        CONTRACT_STATUS_LABELS[getContractStatus(countDaysBetween(statusDate, endDate), renewalId)],
      tones: { Active: 'success', 'Ends soon': 'warning', Ended: 'destructive' },
    },
    defineColumn('Value', 'balance', contract => contract.amount),
  ]);
}
