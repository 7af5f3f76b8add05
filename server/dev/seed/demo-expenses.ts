import type { Month } from '../../src/common/calendar.ts';
import type { ExpenseCategory } from '../../src/modules/expenses/schemas.ts';
import type { PaymentMethod } from '../../src/modules/payments/schemas.ts';
import type { DemoVendorKey } from './demo-vendors.ts';

type DemoExpense = [
  day: number,
  category: ExpenseCategory,
  note: string,
  rupees: number,
  method: PaymentMethod,
  vendorKey?: DemoVendorKey,
];

const SUMMER_MONTH_NUMBERS = [3, 4, 5, 6];

/** One for each month, from January. */
const OCCASIONAL_EXPENSES: DemoExpense[] = [
  [14, 'other', 'Sankranti decorations', 5_400, 'cash'],
  [17, 'repair', 'Parking lights replaced', 6_850, 'upi', 'electrician'],
  [21, 'repair', 'Sump and tank cleaning', 5_500, 'cash', 'plumber'],
  [18, 'repair', 'Borewell motor rewound', 7_800, 'cheque', 'electrician'],
  [15, 'other', 'Generator diesel', 4_780, 'upi'],
  [20, 'repair', 'Storm drains cleared', 3_600, 'cash', 'plumber'],
  [16, 'repair', 'Terrace waterproofing', 12_500, 'cheque'],
  [15, 'other', 'Independence Day breakfast', 4_200, 'upi'],
  [19, 'amc', 'Pest control for the year', 9_600, 'bank', 'pestControl'],
  [22, 'repair', 'Block B lift door sensor', 8_400, 'bank', 'lifts'],
  [13, 'other', 'Diwali lights and sweets', 7_250, 'upi'],
  [18, 'other', 'Fire extinguishers refilled', 5_900, 'upi'],
];

export function listDemoExpenses(month: Month): DemoExpense[] {
  const monthNumber = Number(month.slice('YYYY-'.length));
  const isSummer = SUMMER_MONTH_NUMBERS.includes(monthNumber);
  const electricityRupees = (isSummer ? 20_100 : 16_400) + monthNumber * 87;
  const tankerRupees = isSummer ? 4_500 : 3_600;

  return [
    [1, 'salary', 'Caretaker salary', 16_000, 'bank'],
    [1, 'salary', 'Housekeeping salary', 11_000, 'cash'],
    [2, 'salary', 'Security guards', 22_000, 'bank', 'security'],
    [4, 'water', 'Water tanker', tankerRupees, 'upi', 'tankers'],
    [5, 'amc', 'Lift maintenance', 5_500, 'bank', 'lifts'],
    [6, 'other', 'Garbage collection', 2_400, 'cash'],
    [7, 'electricity', 'Common area power', electricityRupees, 'upi'],
    [10, 'water', 'Water tanker', tankerRupees, 'upi', 'tankers'],
    ...OCCASIONAL_EXPENSES.slice(monthNumber - 1, monthNumber),
  ];
}
