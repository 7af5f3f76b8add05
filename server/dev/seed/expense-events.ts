import { groupBy } from '../../src/common/arrays.ts';
import {
  addDays,
  getDateInMonth,
  getLastDateOfMonth,
  getMonthOfDate,
  listMonths,
  type Month,
} from '../../src/common/calendar.ts';
import type { NewIncomeEntry } from '../../src/modules/income/schemas.ts';
import { readBody } from '../api-client.ts';
import type { DemoBuilding, SeedEvent } from './demo-building.ts';
import { listDemoExpenses } from './demo-expenses.ts';
import { DEMO_VENDORS, type DemoVendorKey } from './demo-vendors.ts';
import { drawBillPhoto } from './draw-bill-photo.ts';

/** By key of `DEMO_VENDORS`. Filled when the first event runs. */
type VendorIds = Map<string, string>;

const PAISE_PER_RUPEE = 100;
const CONTRACT_TERM_DAYS = 364;
const QUARTER_END_PATTERN = /-(03|06|09|12)$/;

/** The treasurer enters each month's expenses in two batches. */
const FIRST_ENTRY_DAY = 7;
const SECOND_ENTRY_DAY = 22;

const CONTRACTS: {
  title: string;
  amount: number;
  remainingDayCount: number;
  vendorKey?: DemoVendorKey;
}[] = [
  { title: 'Lift contract', amount: 6_600_000, remainingDayCount: 18, vendorKey: 'lifts' },
  { title: 'Security contract', amount: 26_400_000, remainingDayCount: 78, vendorKey: 'security' },
  { title: 'Building insurance', amount: 1_850_000, remainingDayCount: 164 },
  { title: 'Pest control', amount: 960_000, remainingDayCount: 249, vendorKey: 'pestControl' },
  { title: 'Generator service', amount: 800_000, remainingDayCount: -43, vendorKey: 'electrician' },
];

function buildVendorEvent({ admin, startMonth }: DemoBuilding, vendorIds: VendorIds): SeedEvent {
  async function createVendors(): Promise<void> {
    for (const [key, vendor] of Object.entries(DEMO_VENDORS)) {
      vendorIds.set(key, (await readBody<{ id: string }>(admin.post('/vendors', vendor))).id);
    }
  }
  return { date: getDateInMonth(startMonth, 1), run: createVendors };
}

function listContractEvents(
  { admin, startMonth, today }: DemoBuilding,
  vendorIds: VendorIds,
): SeedEvent[] {
  return CONTRACTS.map(({ remainingDayCount, vendorKey, ...fields }) => {
    const endDate = addDays(today, remainingDayCount);
    const contract = {
      ...fields,
      startDate: addDays(endDate, -CONTRACT_TERM_DAYS),
      endDate,
      remindDaysBefore: 20,
    };
    return {
      date: getDateInMonth(startMonth, 1),
      run: () =>
        readBody(
          admin.post('/contracts', {
            ...contract,
            vendorId: vendorKey && vendorIds.get(vendorKey),
          }),
        ),
    };
  });
}

function listMonthEvents(
  { admin, today }: DemoBuilding,
  vendorIds: VendorIds,
  month: Month,
): SeedEvent[] {
  const pastExpenses = listDemoExpenses(month).filter(
    ([day]) => getDateInMonth(month, day) <= today,
  );
  const batches = groupBy(pastExpenses, ([day]) =>
    getDateInMonth(month, day <= FIRST_ENTRY_DAY ? FIRST_ENTRY_DAY : SECOND_ENTRY_DAY),
  );

  return [...batches].map(([entryDate, batch]) => {
    async function createBatch(): Promise<void> {
      const items = batch.map(([day, category, note, rupees, method, vendorKey]) => ({
        category,
        note,
        method,
        amount: rupees * PAISE_PER_RUPEE,
        date: getDateInMonth(month, day),
        vendorId: vendorKey && vendorIds.get(vendorKey),
      }));
      await readBody(admin.post('/expenses/bulk', { items }));
    }
    return { date: entryDate < today ? entryDate : today, run: createBatch };
  });
}

/** A repair whose amount is corrected when its bill is attached. */
function listRepairEvents({ admin, today }: DemoBuilding, vendorIds: VendorIds): SeedEvent[] {
  const usualDate = getDateInMonth(getMonthOfDate(today), 8);
  const date = usualDate < today ? usualDate : today;
  let expenseId = '';

  async function createRepair(): Promise<void> {
    const repair = {
      category: 'repair',
      amount: 100_000,
      date,
      method: 'cash',
      note: 'Terrace valve replaced',
      vendorId: vendorIds.get('plumber'),
    };
    expenseId = (await readBody<{ id: string }>(admin.post('/expenses', repair))).id;
  }

  async function correctRepair(): Promise<void> {
    const file = await readBody<{ id: string }>(
      admin.uploadFile('/files', await drawBillPhoto(date)),
    );
    await readBody(
      admin.patch(`/expenses/${expenseId}`, { version: 1, amount: 120_000, fileId: file.id }),
    );
  }

  return [
    { date, run: createRepair },
    { date: today, run: correctRepair },
  ];
}

function listIncomeEvents({ admin, today }: DemoBuilding, months: Month[]): SeedEvent[] {
  const interestEntries = months
    .filter(month => QUARTER_END_PATTERN.test(month))
    .map((month, index): NewIncomeEntry => ({
      category: 'interest',
      amount: 231_400 + index * 18_700,
      date: getLastDateOfMonth(month),
      method: 'bank',
    }));
  const hallRent: NewIncomeEntry = {
    category: 'rent',
    amount: 200_000,
    date: addDays(today, -23),
    method: 'upi',
    note: 'Hall for a birthday',
  };

  return [...interestEntries, hallRent]
    .filter(entry => entry.date <= today)
    .map(entry => ({ date: entry.date, run: () => readBody(admin.post('/income', entry)) }));
}

export function listExpenseEvents(building: DemoBuilding): SeedEvent[] {
  const vendorIds: VendorIds = new Map();
  const months = listMonths(building.startMonth, getMonthOfDate(building.today));

  return [
    buildVendorEvent(building, vendorIds),
    ...listContractEvents(building, vendorIds),
    ...months.flatMap(month => listMonthEvents(building, vendorIds, month)),
    ...listRepairEvents(building, vendorIds),
    ...listIncomeEvents(building, months),
  ];
}
