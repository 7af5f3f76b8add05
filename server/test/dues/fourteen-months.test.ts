import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { addDays } from '../../src/common/calendar.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { changeSettings, createLevy, LATE_FEE, setOpeningBalance } from '../support/dues.ts';
import { deletePayment, getBalance, getFinances, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
const OUTAGE_DATES = ['2028-01-30', '2028-01-31', '2028-02-01'];

/**
 * August 2027 to September 2028, in rupees. The building's rate totals 8 × 2,000 + 6 × 2,500 =
 * 31,000, and every flat has a levy of 1,500.
 *
 * Flat  Other charges                       Paid                      Owes
 * 101   arrears 6,000                       38,500                         0
 * 102   14 × 3,000 instead, 1 late fee      43,600                         0
 * 103   4 late fees, June to September      24,000                     8,900
 * 104   14 late fees                        opening advance 1,000     32,900
 *
 * Corpus: 50,000 + 38,500 + 43,600 + 24,000 + interest 1,234.56 − 14 × 4,000 = 1,01,334.56.
 */
const EXPECTED_UNPAID_AMOUNTS = [0, 0, 890_000, 3_290_000];
const EXPECTED_CORPUS_BALANCE = 10_133_456;

async function openBooks() {
  context.clock.setNow('2027-08-01T08:00:00+05:30');
  const flats = ['101', '102', '103', '104'].map(number => ({ number }));
  const building = await createTestBuilding(context, { flats, corpusOpening: 5_000_000 });
  const items = [{ flatId: building.flatIds[1], amount: 300_000 }];

  await changeSettings(building, { lateFeeEnabled: true, lateFee: LATE_FEE });
  await readBody(building.admin.patch('/rates', { effectiveMonth: '2027-08', items }));
  await setOpeningBalance(building, 600_000);
  await setOpeningBalance(building, -100_000, building.flatIds[3]);
  return building;
}

async function recordMonthlyEntries(building: TestBuilding, date: string) {
  await recordPayment(building, { amount: date < '2028-04' ? 200_000 : 250_000 });
  await recordPayment(building, { flatId: building.flatIds[1], amount: 300_000, method: 'cheque' });
  await readBody(building.admin.post('/expenses', { category: 'salary', amount: 400_000, date }));
}

function buildEventsByDate(building: TestBuilding): Record<string, () => Promise<unknown>> {
  const { admin, flatIds } = building;
  const interest = { category: 'interest', amount: 123_456, date: '2028-03-31' };

  async function bounceLatestCheque() {
    const [cheque] = await listItems<Payment>(admin, '/payments', { flatId: flatIds[1] });
    await deletePayment(building, cheque!);
  }

  return {
    '2027-08-06': () => recordPayment(building, { flatId: flatIds[2], amount: 2_400_000 }),
    '2027-10-15': () => recordPayment(building, { amount: 600_000 }),
    '2027-11-08': bounceLatestCheque,
    '2027-11-20': () => recordPayment(building, { flatId: flatIds[1], amount: 310_000 }),
    '2027-12-15': () => createLevy(building, { dueDate: '2027-12-31' }),
    '2027-12-20': () => recordPayment(building, { amount: 150_000 }),
    '2027-12-21': () => recordPayment(building, { flatId: flatIds[1], amount: 150_000 }),
    '2028-03-20': () => changeSettings(building, { dueAmount: 250_000 }),
    '2028-03-31': () => readBody(admin.post('/income', interest)),
  };
}

describe('14 months of books', () => {
  it('ends with the independently calculated balances and corpus', async () => {
    const building = await openBooks();
    const eventsByDate = buildEventsByDate(building);

    for (let date = '2027-08-01'; date <= '2028-09-30'; date = addDays(date, 1)) {
      if (!OUTAGE_DATES.includes(date)) {
        await runJobsOn(context, date);
      }
      if (date.endsWith('-05')) {
        await recordMonthlyEntries(building, date);
      }
      await eventsByDate[date]?.();
    }

    const balances = await Promise.all(building.flatIds.map(id => getBalance(building, id)));
    expect(balances).toMatchObject(
      EXPECTED_UNPAID_AMOUNTS.map(unpaidAmount => ({ unpaidAmount, advanceAmount: 0 })),
    );
    expect((await getFinances(building)).corpusBalance).toBe(EXPECTED_CORPUS_BALANCE);
  }, 240_000);
});
