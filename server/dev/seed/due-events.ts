import { addMonths, getDateInMonth, getMonthOfDate } from '../../src/common/calendar.ts';
import { readBody } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';

const LARGE_FLAT_LABELS = ['A-501', 'A-502', 'B-501', 'B-502'];

export function listDueEvents(building: DemoBuilding): SeedEvent[] {
  const { admin, startMonth, today } = building;
  const currentMonth = getMonthOfDate(today);
  const levyMonth = addMonths(currentMonth, -3);
  const getFlatId = (label: string): string => getDemoFlat(building, label).id;

  const rates = {
    effectiveMonth: startMonth,
    items: LARGE_FLAT_LABELS.map(label => ({ flatId: getFlatId(label), amount: 320_000 })),
  };
  const openingBalances = {
    items: [
      { flatId: getFlatId('B-401'), amount: 750_000 },
      { flatId: getFlatId('A-301'), amount: -250_000 },
    ],
  };
  const levy = {
    name: 'Terrace waterproofing',
    amount: 150_000,
    dueDate: getDateInMonth(levyMonth, 20),
  };

  return [
    { date: getDateInMonth(startMonth, 1), run: () => readBody(admin.patch('/rates', rates)) },
    {
      date: getDateInMonth(startMonth, 1),
      run: () => readBody(admin.patch('/opening-balances', openingBalances)),
    },
    { date: getDateInMonth(levyMonth, 1), run: () => readBody(admin.post('/levies', levy)) },
    {
      date: getDateInMonth(currentMonth, 1),
      run: () => readBody(admin.patch('/settings', { lateFeeEnabled: true, lateFee: 10_000 })),
    },
  ];
}
