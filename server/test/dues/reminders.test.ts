import { beforeEach, describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { getCalendarDate, getDateInMonth } from '../../src/common/calendar.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { createLevy, listReminders } from '../support/dues.ts';
import { recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
let building: TestBuilding;
let owner: ApiClient;

beforeEach(async () => {
  building = await createTestBuilding(context, { startMonth: '2026-12' });
  owner = await addTestMember(building, 'owner');
});

describe('scheduled reminders', () => {
  it('are sent on the 5th, 8th and 11th, however often the job runs', async () => {
    for (let day = 1; day <= 12; day += 1) {
      const date = getDateInMonth('2027-02', day);
      await Promise.all([runJobsOn(context, date), runJobsOn(context, date)]);
      await runJobsOn(context, date, '18:00');
    }

    const dates = (await listReminders(owner)).map(({ createdAt }) => getCalendarDate(createdAt));
    expect(dates).toEqual(['2027-02-05', '2027-02-08', '2027-02-11']);
  });

  it('wait until 09:00', async () => {
    await runJobsOn(context, '2027-01-14', '08:59');

    expect(await listReminders(owner)).toEqual([]);
  });

  it("state the flat's total", async () => {
    await runJobsOn(context, '2027-01-14', '09:00');

    expect(await listReminders(owner)).toMatchObject([
      { body: '₹4,000.00 is due for 101.', target: 'dues', targetId: building.flatId },
    ]);
  });

  it.each([
    [400_000, 0],
    [399_999, 1],
  ])('with a pending claim of %i paise number %i', async (amount, expectedCount) => {
    await readBody(owner.post('/claims', { flatId: building.flatId, month: '2027-01', amount }));

    await runJobsOn(context, '2027-01-14');

    expect(await listReminders(owner)).toHaveLength(expectedCount);
  });
});

describe('POST /reminders', () => {
  it('reminds a flat at once, and says why others are skipped', async () => {
    await recordPayment(building, { flatId: building.flatIds[2], amount: 400_000 });

    const body = await readBody(building.admin.post('/reminders', { flatIds: building.flatIds }));

    expect(body).toMatchObject({
      results: [
        { status: 'reminded' },
        { errorCode: 'reminder_no_resident' },
        { errorCode: 'reminder_nothing_due' },
      ],
    });
    expect(await listReminders(owner)).toHaveLength(1);
  });
});

describe('GET /overdue', () => {
  it('lists only flats with a due past its date, oldest first', async () => {
    await recordPayment(building, { month: '2026-12' });
    await recordPayment(building, { flatId: building.flatIds[2], amount: 400_000 });
    await createLevy(building);

    expect(await listItems(building.admin, '/overdue')).toMatchObject([
      { flatLabel: '102', overdueAmount: 400_000, overdueDayCount: 33, hasResident: false },
      { flatLabel: '101', overdueAmount: 200_000, overdueDayCount: 2, hasResident: true },
    ]);
  });
});
