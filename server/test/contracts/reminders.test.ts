import { describe, expect, it } from 'vitest';
import { sendContractReminders } from '../../src/jobs/send-contract-reminders.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext, TODAY } from '../support/context.ts';
import { createContract } from '../support/expenses.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();
const REMINDER_DATE = '2027-03-01';

function runReminderJob(date: string, time = '09:00') {
  context.clock.setNow(`${date}T${time}:00+05:30`);
  return sendContractReminders({ ...context, logger: context.app.log });
}

async function createBuildingWithContract(overrides: object = {}) {
  const building = await createTestBuilding(context);
  const { id: contractId } = await createContract(building, overrides);
  return { ...building, contractId };
}

describe('a contract reminder', () => {
  it('reaches admins at 09:00 on endDate minus remindDaysBefore', async () => {
    const { admin, contractId } = await createBuildingWithContract();

    await runReminderJob(REMINDER_DATE);

    expect(await listInbox(admin)).toMatchObject([
      {
        title: 'Contract ending soon',
        body: 'Lift contract: last day 31 Mar 2027.',
        target: 'contract',
        targetId: contractId,
      },
    ]);
  });

  it('does not reach residents', async () => {
    const owner = await addTestMember(await createBuildingWithContract(), 'owner');

    await runReminderJob(REMINDER_DATE);

    expect(await listInbox(owner)).toEqual([]);
  });

  it.each([
    ['2027-02-28', '23:00'],
    [REMINDER_DATE, '08:00'],
    ['2027-03-04', '02:00'],
  ])('is not sent on %s at %s', async (date, time) => {
    const { admin } = await createBuildingWithContract();

    await runReminderJob(date, time);

    expect(await listInbox(admin)).toEqual([]);
  });

  it('is sent once by concurrent and later runs', async () => {
    const { admin } = await createBuildingWithContract();

    await Promise.all([runReminderJob(REMINDER_DATE), runReminderJob(REMINDER_DATE)]);
    await runReminderJob('2027-03-02');

    expect(await listInbox(admin)).toHaveLength(1);
  });

  it.each([
    ['2027-03-04', 'Contract ending soon'],
    ['2027-04-02', 'Contract has ended'],
  ])('is sent after an outage that lasts until %s', async (date, expectedTitle) => {
    const { admin } = await createBuildingWithContract();

    await runReminderJob(date);

    expect(await listInbox(admin)).toMatchObject([{ title: expectedTitle }]);
  });

  it('is not sent for a renewed contract', async () => {
    const building = await createBuildingWithContract();
    await createContract(building, {
      renewedContractId: building.contractId,
      endDate: '2028-03-31',
    });

    await runReminderJob(REMINDER_DATE);

    expect(await listInbox(building.admin)).toEqual([]);
  });

  it('is not sent for a contract that had ended when it was added', async () => {
    const { admin } = await createBuildingWithContract({ endDate: '2026-12-31' });

    await runReminderJob(TODAY, '11:00');

    expect(await listInbox(admin)).toEqual([]);
  });

  it.each([
    [{ title: 'Lifts' }, 1],
    [{ remindDaysBefore: 45 }, 1],
    [{ remindDaysBefore: 7 }, 2],
    [{ endDate: '2027-04-15' }, 2],
  ])('after the edit %j is sent %i times in total', async (changes, expectedCount) => {
    const { admin, contractId } = await createBuildingWithContract();
    await runReminderJob(REMINDER_DATE);

    await admin.patch(`/contracts/${contractId}`, { version: 1, ...changes });
    await runReminderJob('2027-03-24');

    expect(await listInbox(admin)).toHaveLength(expectedCount);
  });
});
