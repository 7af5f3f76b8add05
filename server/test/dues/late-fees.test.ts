import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import {
  changeSettings,
  createLateFeeBuilding,
  createLevy,
  insertWaterDue,
  LATE_FEE,
  listDuesOfKind,
  listReminders,
} from '../support/dues.ts';
import { recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();

describe('late fee assessment', () => {
  it.each([
    ['2027-01-10', '23:59', []],
    ['2027-01-11', '00:00', [{ month: '2027-01', amount: LATE_FEE, waived: false }]],
  ])('on %s at %s charges %j', async (date, time, expectedFees) => {
    const building = await createLateFeeBuilding(context);

    await runJobsOn(context, date, time);

    expect(await listDuesOfKind(building, 'late_fee')).toMatchObject(expectedFees);
  });

  it('notifies a resident once when the job runs concurrently and again', async () => {
    const building = await createLateFeeBuilding(context);
    const owner = await addTestMember(building, 'owner');

    await Promise.all([1, 2, 3].map(() => runJobsOn(context, '2027-01-11', '01:00')));
    await runJobsOn(context, '2027-01-12');

    expect(await listInbox(owner)).toMatchObject([
      { title: 'Late fee added', target: 'dues', targetId: building.flatId },
    ]);
  });

  it('catches up on every month that an outage skipped', async () => {
    const building = await createLateFeeBuilding(context);

    await runJobsOn(context, '2027-03-05');

    expect(await listDuesOfKind(building, 'late_fee')).toMatchObject([
      { month: '2027-01' },
      { month: '2027-02' },
    ]);
  });

  it('starts next month when the fee is enabled on the 12th', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });
    await changeSettings(building, { lateFeeEnabled: true, lateFee: LATE_FEE });

    await runJobsOn(context, '2027-02-11');

    expect(await listDuesOfKind(building, 'late_fee')).toMatchObject([{ month: '2027-02' }]);
  });

  it.each([
    ['2027-01-10', 0],
    ['2027-01-12', 1],
  ])('when disabled on %s before the job has run, charges %i fees', async (date, expectedCount) => {
    const building = await createLateFeeBuilding(context);
    context.clock.setNow(`${date}T10:00:00+05:30`);
    await changeSettings(building, { lateFeeEnabled: false });

    await runJobsOn(context, '2027-02-15');

    expect(await listDuesOfKind(building, 'late_fee')).toHaveLength(expectedCount);
  });

  it('follows a dueDay that is changed before the assessment', async () => {
    const building = await createLateFeeBuilding(context);
    await changeSettings(building, { dueDay: 5 });

    await runJobsOn(context, '2027-01-06');

    expect(await listDuesOfKind(building, 'late_fee')).toHaveLength(1);
  });

  it('does not assess a month again after dueDay moves later', async () => {
    const building = await createLateFeeBuilding(context);
    await runJobsOn(context, '2027-01-11');

    const settings = await changeSettings(building, { dueDay: 20 });

    expect(settings.nextLateFeeDate).toBe('2027-02-21');
  });

  it('assesses February on 1 March when dueDay is 28', async () => {
    const building = await createLateFeeBuilding(context);
    await changeSettings(building, { dueDay: 28 });
    await recordPayment(building);

    await runJobsOn(context, '2027-03-01');

    expect(await listDuesOfKind(building, 'late_fee')).toMatchObject([{ month: '2027-02' }]);
  });

  it('ignores arrears and dues that are not yet past their date', async () => {
    const building = await createLateFeeBuilding(context, { startMonth: '2026-12' });
    await insertWaterDue(building, { month: '2027-01', amount: 50_000 });
    await recordPayment(building);

    await runJobsOn(context, '2027-01-11');

    expect(await listDuesOfKind(building, 'late_fee')).toEqual([]);
  });

  it('counts a levy of the month that is past its date', async () => {
    const building = await createLateFeeBuilding(context);
    await recordPayment(building);
    await createLevy(building, { dueDate: '2027-01-05' });

    await runJobsOn(context, '2027-01-11');

    expect(await listDuesOfKind(building, 'late_fee')).toHaveLength(1);
  });

  it('gives February and March no reminder and no fee after ₹6,000 in January', async () => {
    const building = await createLateFeeBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await recordPayment(building, { amount: 600_000 });

    await runJobsOn(context, '2027-02-11');
    await runJobsOn(context, '2027-03-11');

    expect(await listDuesOfKind(building, 'late_fee')).toEqual([]);
    expect(await listReminders(owner)).toEqual([]);
  });
});
