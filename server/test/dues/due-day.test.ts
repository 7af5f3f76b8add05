import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { createTestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import {
  changeSettings,
  createLateFeeBuilding,
  LATE_FEE,
  listDuesOfKind,
} from '../support/dues.ts';

const context = setUpTestContext();

async function changeDueDayOn(date: string, dueDay: number) {
  const building = await createLateFeeBuilding(context);
  await runJobsOn(context, date);
  return { building, settings: await changeSettings(building, { dueDay }) };
}

describe('changing dueDay from 10', () => {
  it.each([
    [3, '2027-01-10', '2027-01-11'],
    [6, '2027-01-10', '2027-01-11'],
    [7, '2027-01-07', '2027-01-08'],
    [20, '2027-01-20', '2027-01-21'],
  ])(
    'to %i on the 7th makes January due on %s and assessed on %s',
    async (dueDay, dueDate, nextLateFeeDate) => {
      const { building, settings } = await changeDueDayOn('2027-01-07', dueDay);

      expect(await listDuesOfKind(building, 'maintenance')).toMatchObject([{ dueDate }]);
      expect(settings).toMatchObject({ nextLateFeeDate });
    },
  );

  it("keeps January's assessment through a later settings change", async () => {
    const { building } = await changeDueDayOn('2027-01-07', 3);
    await changeSettings(building, { name: 'Palm Grove' });

    await runJobsOn(context, '2027-02-04');

    expect(await listDuesOfKind(building, 'late_fee')).toMatchObject([
      { dueDate: '2027-01-11' },
      { dueDate: '2027-02-04' },
    ]);
  });

  it('to yesterday while enabling the fee charges nothing this month', async () => {
    const building = await createTestBuilding(context);

    const settings = await changeSettings(building, {
      dueDay: 11,
      lateFeeEnabled: true,
      lateFee: LATE_FEE,
    });

    expect(settings.nextLateFeeDate).toBe('2027-02-12');
  });

  it('is previewed in February once January is assessed', async () => {
    const { admin } = await createLateFeeBuilding(context);
    await runJobsOn(context, '2027-01-11');
    const schedule = { dueDay: 20, reminderStartDay: 5, reminderEveryDays: 3 };

    expect(await readBody(admin.get('/settings/schedule-preview', schedule))).toMatchObject({
      dueDate: '2027-02-20',
    });
  });
});
