import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { changeSettings } from '../support/dues.ts';
import { getFinances } from '../support/ledger.ts';

const context = setUpTestContext();

describe('settings', () => {
  it('audits a change once when it is sent twice', async () => {
    const building = await createTestBuilding(context);

    await changeSettings(building, { dueDay: 15, dueAmount: 250_000 });
    await changeSettings(building, { dueDay: 15, dueAmount: 250_000 });

    expect(await listItems(building.admin, '/audit', { entity: 'settings' })).toMatchObject([
      {
        before: { dueDay: 10, dueAmount: 200_000 },
        after: { dueDay: 15, dueAmount: 250_000, effectiveMonth: '2027-02' },
      },
    ]);
  });

  it('restates the corpus when corpusOpening changes', async () => {
    const building = await createTestBuilding(context);

    await changeSettings(building, { corpusOpening: 3_000_000_000 });

    expect((await getFinances(building)).corpusBalance).toBe(3_000_000_000);
  });

  it.each([
    [{ dueDay: 29 }, 'validation_failed'],
    [{ reminderEveryDays: 0 }, 'validation_failed'],
    [{ effectiveMonth: '2027-02' }, 'validation_failed'],
    [{ dueAmount: 100, effectiveMonth: '2026-12' }, 'effective_month_out_of_range'],
    [{ dueAmount: 100, effectiveMonth: '2028-02' }, 'effective_month_out_of_range'],
  ])('refuses %j with %s', async (changes, expectedCode) => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.patch('/settings', changes);

    expect(response.json()).toMatchObject({ code: expectedCode });
  });

  it.each([
    [10, '2027-01'],
    [11, '2027-02'],
    [12, '2027-01'],
  ])('previews dueDay %i on 12 January in %s', async (dueDay, month) => {
    const { admin } = await createTestBuilding(context);
    const schedule = { dueDay, reminderStartDay: 2, reminderEveryDays: 15 };

    expect(await readBody(admin.get('/settings/schedule-preview', schedule))).toEqual({
      month,
      dueDate: `${month}-${dueDay}`,
      reminderDates: [`${month}-02`, `${month}-17`],
    });
  });
});
