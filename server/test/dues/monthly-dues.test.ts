import { describe, expect, it, onTestFinished } from 'vitest';
import { startWorker } from '../../src/jobs/worker.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { getStatuses, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

async function countDues({ admin, flatId }: TestBuilding) {
  return (await listItems(admin, '/dues', { flatId })).length;
}

describe('monthly dues job', () => {
  it.each([
    ['2027-01-31', '23:59', 1],
    ['2027-02-01', '00:30', 2],
  ])('on %s at %s in Asia/Kolkata leaves %i dues', async (date, time, expectedCount) => {
    const building = await createTestBuilding(context);

    await runJobsOn(context, date, time);

    expect(await countDues(building)).toBe(expectedCount);
  });

  it('issues a month once when it runs concurrently', async () => {
    const building = await createTestBuilding(context);

    await Promise.all([1, 2, 3].map(() => runJobsOn(context, '2027-02-01')));

    expect(await countDues(building)).toBe(2);
  });

  it('issues every month that an outage skipped', async () => {
    const building = await createTestBuilding(context);

    await runJobsOn(context, '2027-04-03');

    expect(await countDues(building)).toBe(4);
  });

  it('is preceded by a payment that arrives before the job has run', async () => {
    const building = await createTestBuilding(context);
    context.clock.setNow('2027-01-31T19:00:00.000Z');

    await recordPayment(building, { month: '2027-02' });

    expect(await getStatuses(building, ['2027-01', '2027-02'])).toEqual(['pending', 'paid']);
  });

  it('runs when the worker starts', async () => {
    const building = await createTestBuilding(context);
    context.clock.setNow('2027-02-01T00:00:00.000Z');

    const worker = await startWorker(context, context.app.log);
    onTestFinished(() => worker.stop());

    await expect.poll(() => countDues(building), { timeout: 20_000 }).toBe(2);
  });
});
