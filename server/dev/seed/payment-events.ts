import { groupBy } from '../../src/common/arrays.ts';
import {
  getDateInMonth,
  getMonthOfDate,
  listMonths,
  type Month,
} from '../../src/common/calendar.ts';
import type { FlatCollection } from '../../src/modules/collections/schemas.ts';
import type { PaymentMethod } from '../../src/modules/payments/schemas.ts';
import { readBody } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';

/** Flats pay in groups, each on its own day of the month and with its own method. */
const PAYER_GROUPS: { day: number; method: PaymentMethod }[] = [
  { day: 3, method: 'upi' },
  { day: 6, method: 'bank' },
  { day: 8, method: 'upi' },
  { day: 5, method: 'cash' },
  { day: 2, method: 'bank' },
  { day: 7, method: 'cheque' },
];

/** By flat label: how many of the latest months are unpaid. */
const UNPAID_MONTH_COUNTS: Record<string, number> = {
  'A-102': 1,
  'A-103': 1,
  'A-104': 3,
  'A-201': 1,
  'A-403': 1,
  'A-502': 2,
  'B-104': 1,
  'B-203': 1,
  'B-302': 1,
  'B-401': 4,
  'B-404': 1,
  'B-503': 1,
  '202': 1,
};

function listMonthEvents(building: DemoBuilding, month: Month, monthAge: number): SeedEvent[] {
  const { admin, flats, today } = building;
  const payingFlats = flats.filter(flat => monthAge >= (UNPAID_MONTH_COUNTS[flat.label] ?? 0));
  const flatsByGroupIndex = groupBy(payingFlats, flat => flats.indexOf(flat) % PAYER_GROUPS.length);

  return PAYER_GROUPS.map(({ day, method }, groupIndex) => {
    const flatIds = flatsByGroupIndex.get(groupIndex)?.map(flat => flat.id) ?? [];
    const usualDate = getDateInMonth(month, day);
    const paidOn = usualDate < today ? usualDate : today;

    async function collectGroup(): Promise<void> {
      const collections = await readBody<{ items: FlatCollection[] }>(
        admin.get('/collections', { month }),
      );
      const items = collections.items
        .filter(item => flatIds.includes(item.flatId) && item.remainingAmount > 0)
        .map(item => ({ flatId: item.flatId, amount: item.remainingAmount }));
      if (items.length > 0) {
        await readBody(admin.post('/payments/bulk', { month, method, paidOn, items }));
      }
    }
    return { date: paidOn, run: collectGroup };
  });
}

export function listMonthlyPaymentEvents(building: DemoBuilding): SeedEvent[] {
  return listMonths(building.startMonth, getMonthOfDate(building.today))
    .reverse()
    .flatMap((month, monthAge) => listMonthEvents(building, month, monthAge));
}

/** A partial payment that was corrected, and a cheque that bounced. */
export function listCorrectionEvents(building: DemoBuilding): SeedEvent[] {
  const { admin, today } = building;

  function recordPayment(flatLabel: string, fields: object): Promise<{ id: string }> {
    const flatId = getDemoFlat(building, flatLabel).id;
    const month = getMonthOfDate(today);
    return readBody(admin.post('/payments', { flatId, month, paidOn: today, ...fields }));
  }

  async function recordBouncedCheque(): Promise<void> {
    const { id } = await recordPayment('B-401', {
      amount: 250_000,
      method: 'cheque',
      ref: '004217',
    });
    await readBody(admin.delete(`/payments/${id}`, { version: 1, reason: 'Cheque bounced' }));
  }

  async function recordCorrectedPayment(): Promise<void> {
    const { id } = await recordPayment('A-103', {
      amount: 10_000,
      method: 'upi',
      ref: '700912340087',
    });
    await readBody(admin.patch(`/payments/${id}`, { version: 1, amount: 100_000 }));
  }

  return [
    { date: today, run: recordBouncedCheque },
    { date: today, run: recordCorrectedPayment },
  ];
}
